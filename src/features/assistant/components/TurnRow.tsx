import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage, useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { Callout, Icon, Text } from '../../../shared/ui';
import type { Turn } from '../queries';
import { SourceChip } from './SourceChip';
import { TypingIndicator } from './TypingIndicator';

function QuestionBubble({ question }: { question: string }) {
  const { t } = useTranslation('assistant');
  return (
    <View className="max-w-[80%] self-end rounded-2xl rounded-br-md bg-primary px-3.5 py-2">
      <Text
        selectable
        aria-label={t('question', { question })}
        color="onPrimary"
      >
        {question}
      </Text>
    </View>
  );
}

function AnswerBubble({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row items-start gap-2 pr-4">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-info">
        <Icon icon={Sparkles} size={16} color="info" />
      </View>
      <View className="shrink rounded-2xl rounded-tl-md border border-border bg-card px-3.5 py-2.5">
        {children}
      </View>
    </View>
  );
}

interface TurnRowProps {
  turn: Turn;
  startsDay: boolean;
}

export const TurnRow = memo(function AnsweredRow({
  turn,
  startsDay,
}: TurnRowProps) {
  const format = useFormat();
  return (
    <View className="gap-3 px-4 py-2">
      {startsDay && (
        <View className="flex-row items-center gap-3 pt-2">
          <View className="h-px flex-1 bg-border" />
          <Text role="heading" variant="caption" weight="medium">
            {format.day(turn.createdAt)}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      )}
      <QuestionBubble question={turn.question} />
      <AnswerBubble>
        <Text selectable>{turn.answer}</Text>
        {turn.sources.length > 0 && (
          <View className="-mb-1 mt-1.5 flex-row flex-wrap gap-x-2">
            {turn.sources.map(source => (
              <SourceChip key={source.id} {...source} />
            ))}
          </View>
        )}
      </AnswerBubble>
    </View>
  );
});

interface UnansweredRowProps {
  question: string;
  /** Null while the question is in flight. */
  error: Error | null;
  onRetry: (question: string) => void;
}

export function UnansweredRow({
  question,
  error,
  onRetry,
}: UnansweredRowProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-4 py-2">
      <QuestionBubble question={question} />
      {error ? (
        <Callout
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('retry'), onPress: () => onRetry(question) }}
        />
      ) : (
        <AnswerBubble>
          <TypingIndicator />
        </AnswerBubble>
      )}
    </View>
  );
}
