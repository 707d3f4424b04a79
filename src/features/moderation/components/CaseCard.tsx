import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { RemoteImageGrid } from '../../../shared/images';
import { Badge, Button, Card, Icon, Text } from '../../../shared/ui';
import { useDecisionAction } from '../hooks/useDecisionAction';
import { isKnownReason } from '../reasons';
import type { ModerationCase } from '../types';

const KIND_ICONS = {
  post: MessagesSquare,
  comment: MessageCircle,
  listing: Store,
  message: Mail,
};

const MAX_LISTED_REPORTS = 5;
const MAX_BODY_LINES = 8;

interface CaseProps {
  moderationCase: ModerationCase;
}

export function CaseCard({ moderationCase }: CaseProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const format = useFormat();
  const { targetKind, title, body, images, authorName } = moderationCase;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Badge label={t(`kinds.${targetKind}`)} icon={KIND_ICONS[targetKind]} />
        <Text variant="caption">
          {format.relativeTime(moderationCase.statusChangedAt)}
        </Text>
      </View>
      <View className="gap-1 rounded-xl bg-muted p-3">
        <Text variant="label" weight="semibold">
          {authorName ?? t('common:deletedUser')}
        </Text>
        {title ? <Text variant="heading">{title}</Text> : null}
        {/* A manager cannot open a conversation, so a message is shown whole. */}
        <Text
          numberOfLines={targetKind === 'message' ? undefined : MAX_BODY_LINES}
        >
          {body}
        </Text>
      </View>
      <RemoteImageGrid imageIds={images} />
      <ReportList reports={moderationCase.reports} />
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
}

function ReportList({ reports }: Pick<ModerationCase, 'reports'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const unlistedCount = reports.length - MAX_LISTED_REPORTS;
  if (reports.length === 0) {
    return <Text variant="secondary">{t('queue.noReports')}</Text>;
  }
  return (
    <View className="gap-1.5">
      {reports
        .slice(0, MAX_LISTED_REPORTS)
        .map(({ id, reason, reporterName }) => (
          <View key={id} className="flex-row items-center gap-2">
            <Icon icon={Flag} size={14} color="destructive" />
            <Text variant="label" className="flex-1">
              {isKnownReason(reason) ? t(`reasons.${reason}`) : reason}
            </Text>
            <Text variant="caption" numberOfLines={1} className="max-w-[40%]">
              {reporterName ?? t('common:deletedUser')}
            </Text>
          </View>
        ))}
      {unlistedCount > 0 && (
        <Text variant="caption">
          {t('queue.moreReports', { count: unlistedCount })}
        </Text>
      )}
    </View>
  );
}

function CaseActions({ moderationCase }: CaseProps) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const applyDecision = useDecisionAction();
  const { status, targetKind, targetId, postId, authorMembershipId } =
    moderationCase;
  const target = { kind: targetKind, id: targetId };
  const isMessage = targetKind === 'message';

  function openContent() {
    if (postId) {
      navigation.navigate('PostDetail', { postId });
    } else {
      navigation.navigate('ListingDetail', { listingId: targetId });
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {!isMessage && (
        <Button
          size="sm"
          variant="secondary"
          className="min-w-24 flex-1"
          label={t('queue.view')}
          onPress={openContent}
        />
      )}
      {isMessage && authorMembershipId !== null && (
        <Button
          size="sm"
          variant="secondary"
          className="min-w-24 flex-1"
          label={t('queue.manageSender')}
          onPress={() =>
            navigation.navigate('AdminMemberDetail', {
              membershipId: authorMembershipId,
            })
          }
        />
      )}
      {status === 'open' && (
        <Button
          size="sm"
          variant="secondary"
          className="min-w-24 flex-1"
          label={t('decisions.dismiss')}
          onPress={() => applyDecision(target, 'dismiss')}
        />
      )}
      {status === 'open' && !isMessage && (
        <Button
          size="sm"
          variant="destructive"
          className="min-w-24 flex-1"
          label={t('decisions.hide')}
          onPress={() => applyDecision(target, 'hide')}
        />
      )}
      {status === 'hidden' && (
        <Button
          size="sm"
          className="min-w-24 flex-1"
          label={t('decisions.restore')}
          onPress={() => applyDecision(target, 'restore')}
        />
      )}
    </View>
  );
}
