import { type Language, matchLanguage } from '@pixmill/contract/languages';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { activateLanguage } from '@/i18n/i18n';
import { LANGUAGE_NAMES, searchLanguages } from '@/i18n/language-names';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';
import { useTextStyle } from '@/theme/typography';

import { getLanguage } from './get-language';
import { useSettingsStore } from './settings-store';

function LanguageList({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const textStyle = useTextStyle('body');
  const { device } = useServices();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const selectedLanguage = useSettingsStore((state) => state.language);
  const [query, setQuery] = useState('');
  const languages = searchLanguages(query);

  function renderRow(language: Language | undefined, title: string, description?: string): ReactElement {
    const isSelected = language === selectedLanguage;
    function selectLanguage(): void {
      device.playHaptic('selection');
      useSettingsStore.setState({ language });
      activateLanguage(getLanguage(device));
      Keyboard.dismiss();
      onClose();
    }
    return (
      <ListRow
        key={title}
        role="radio"
        aria-checked={isSelected}
        title={title}
        description={description}
        accessory={isSelected ? <Icon icon={Check} /> : null}
        onPress={selectLanguage}
      />
    );
  }

  return (
    <>
      <View style={styles.searchField}>
        <Icon icon={Search} size={18} color="textSecondary" />
        <TextField
          aria-label={t('settings.searchLanguages')}
          placeholder={t('settings.searchLanguages')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
          style={[textStyle, styles.searchInput]}
        />
      </View>
      <View role="radiogroup" aria-label={t('settings.language')} style={{ paddingBottom: keyboardHeight }}>
        {query === '' &&
          renderRow(
            undefined,
            t('settings.deviceLanguage'),
            LANGUAGE_NAMES[matchLanguage(device.getLanguageTags())].nativeName,
          )}
        {languages.map((language) => renderRow(language, LANGUAGE_NAMES[language].nativeName))}
      </View>
      {languages.length === 0 && (
        <Text color="textSecondary" isCentered>
          {t('settings.noLanguageFound')}
        </Text>
      )}
    </>
  );
}

export function LanguageSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.language')} isOpen={isOpen} onClose={onClose} isFullHeight>
      <LanguageList onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  searchInput: { flex: 1, minWidth: 0, minHeight: 48 },
}));
