import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { QueryView, Screen } from '../../../shared/ui';
import { ConversationView } from '../components/ConversationView';
import { ThreadSkeleton } from '../components/MessageList';
import { useConversation, useConversationIdForUser } from '../queries';

function LoadingScreen({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('messages');
  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ConversationById({ id }: { id: string }) {
  const { query, conversation } = useConversation(id);
  return conversation ? (
    <ConversationView key={id} conversation={conversation} />
  ) : (
    <LoadingScreen query={query} />
  );
}

function ConversationWithUser({ userId }: { userId: string }) {
  const query = useConversationIdForUser(userId);
  return query.data ? (
    <ConversationById id={query.data} />
  ) : (
    <LoadingScreen query={query} />
  );
}

export function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>) {
  return 'conversationId' in params ? (
    <ConversationById id={params.conversationId} />
  ) : (
    <ConversationWithUser userId={params.userId} />
  );
}
