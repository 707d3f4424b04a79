import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from '../../../shared/i18n';
import { usePreferences } from '../../../shared/preferences';
import {
  ListRow,
  RowGroup,
  useActionSheet,
  type IconComponent,
} from '../../../shared/ui';

interface ChoiceRowProps<Value extends string> {
  icon: IconComponent;
  title: string;
  value: Value;
  labelByValue: Record<Value, string>;
  onChange: (value: Value) => unknown;
}

function ChoiceRow<Value extends string>({
  icon,
  title,
  value,
  labelByValue,
  onChange,
}: ChoiceRowProps<Value>) {
  const showActionSheet = useActionSheet();

  async function chooseValue() {
    const options = (Object.keys(labelByValue) as Value[]).map(option => ({
      value: option,
      label: labelByValue[option],
      isSelected: option === value,
    }));
    const chosenValue = await showActionSheet({ title, options });
    if (chosenValue) {
      onChange(chosenValue);
    }
  }

  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={title}
      value={labelByValue[value]}
      onPress={chooseValue}
    />
  );
}

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { language, setLanguage, appearance, setAppearance } = usePreferences();
  return (
    <RowGroup title={t('display.title')}>
      <ChoiceRow
        icon={Languages}
        title={t('display.language')}
        value={language}
        labelByValue={{
          system: t('display.system'),
          en: 'English',
          ko: '한국어',
        }}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('display.appearance')}
        value={appearance}
        labelByValue={{
          system: t('display.system'),
          light: t('display.light'),
          dark: t('display.dark'),
        }}
        onChange={setAppearance}
      />
    </RowGroup>
  );
}
