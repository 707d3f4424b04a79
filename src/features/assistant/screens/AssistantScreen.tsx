import Moon from 'lucide-react-native/icons/moon';
import { useEffect } from 'react';
import { View } from 'react-native';
import { TEXT_LIMITS } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Callout,
  Composer,
  QueryView,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/ui';
import { Welcome } from '../components/Suggestions';
import { TurnList } from '../components/TurnList';
import { useChat, type Chat } from '../hooks/useChat';

function ChatSkeleton() {
  return (
    <SkeletonGroup className="justify-end gap-3 p-4">
      <Skeleton className="h-10 w-48 self-end rounded-2xl" />
      <Skeleton className="ml-10 h-28 w-64 rounded-2xl" />
      <Skeleton className="h-10 w-40 self-end rounded-2xl" />
      <Skeleton className="ml-10 h-20 w-64 rounded-2xl" />
    </SkeletonGroup>
  );
}

function QuestionComposer({ chat }: { chat: Chat }) {
  const { t } = useTranslation('assistant');
  if (chat.isLimitReached) {
    return (
      <View className="px-4 py-3">
        <Callout
          icon={Moon}
          title={t('limit.title')}
          message={t('limit.message', { limit: chat.quota?.limit })}
        />
      </View>
    );
  }
  return (
    <Composer
      placeholder={t('placeholder')}
      sendLabel={t('ask')}
      characterLimit={TEXT_LIMITS.AssistantQuestion.maxLength}
      isDisabled={chat.isAsking}
      onSend={chat.ask}
    />
  );
}

export function AssistantScreen({
  route,
  navigation,
}: ScreenProps<'Assistant'>) {
  const { t } = useTranslation('assistant');
  const chat = useChat();
  const { ask, quota } = chat;
  const routeQuestion = route.params?.question;

  useEffect(() => {
    if (routeQuestion) {
      navigation.setParams({ question: undefined });
      ask(routeQuestion);
    }
  }, [ask, navigation, routeQuestion]);

  return (
    <Screen
      title={t('title')}
      subtitle={quota && t('remaining', { count: quota.remaining })}
      composer={<QuestionComposer chat={chat} />}
    >
      {chat.turns.length > 0 || chat.unanswered ? (
        <TurnList chat={chat} />
      ) : (
        <QueryView query={chat.query} skeleton={<ChatSkeleton />}>
          {() => <Welcome onAsk={ask} />}
        </QueryView>
      )}
    </Screen>
  );
}
