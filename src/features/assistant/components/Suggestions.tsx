import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Vote from 'lucide-react-native/icons/vote';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { Chip, IconTile, ListRow, RowGroup, Text } from '../../../shared/ui';

const SUGGESTIONS = [
  { key: 'calendar', icon: CalendarDays, tone: 'success' },
  { key: 'water', icon: Droplets, tone: 'info' },
  { key: 'parking', icon: SquareParking, tone: 'warning' },
  { key: 'vote', icon: Vote, tone: 'highlight' },
  { key: 'directory', icon: Building, tone: 'neutral' },
] as const;

interface SuggestionsProps {
  onAsk: (question: string) => void;
}

function useSuggestions() {
  const { t } = useTranslation('assistant');
  return SUGGESTIONS.map(suggestion => ({
    ...suggestion,
    question: t(`suggestions.${suggestion.key}`),
  }));
}

export function Welcome({ onAsk }: SuggestionsProps) {
  const { t } = useTranslation('assistant');
  const building = useBuilding();
  const suggestions = useSuggestions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 p-4"
    >
      <View className="items-center gap-2 px-4">
        <IconTile icon={Sparkles} size="lg" />
        <Text role="heading" variant="title" className="pt-2 text-center">
          {t('welcome.title', { building: building.name })}
        </Text>
        <Text variant="secondary" className="text-center">
          {t('welcome.message')}
        </Text>
      </View>
      <RowGroup title={t('suggestionsTitle')}>
        {suggestions.map(({ key, icon, tone, question }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={question}
            hasChevron={false}
            onPress={() => onAsk(question)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

export function SuggestionChips({
  onAsk,
  latestQuestion,
}: SuggestionsProps & { latestQuestion: string | undefined }) {
  const suggestions = useSuggestions();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pt-1"
    >
      {suggestions
        .filter(({ question }) => question !== latestQuestion)
        .map(({ key, icon, question }) => (
          <Chip
            key={key}
            icon={icon}
            label={question}
            onPress={() => onAsk(question)}
          />
        ))}
    </ScrollView>
  );
}
