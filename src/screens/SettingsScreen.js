import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {ChipGroup} from '../components/ChipGroup';
import {ConfirmSheet} from '../components/ConfirmSheet';
import {Labelled} from '../components/Labelled';
import {Screen} from '../components/Screen';
import {ScreenTitle} from '../components/ScreenTitle';
import {SegmentedControl} from '../components/SegmentedControl';
import {BackupButton} from '../components/export';
import {LANGUAGES} from '../constants/enumerations';
import {space} from '../constants/theme';
import {useChoices} from '../hooks/useChoices';
import {useTranslation} from '../hooks/useTranslation';
import i18n from '../i18n';
import {deleteAllData} from '../stores/libraryStore';
import {changeSettings, useSettingsStore} from '../stores/settingsStore';
import {showToast} from '../stores/toastStore';

export const SettingsScreen = () => {
  const {t, language} = useTranslation();
  const {defaultArena, defaultLevel} = useSettingsStore();
  const choices = useChoices();
  const [isConfirming, setIsConfirming] = useState(false);
  // Each language is named in itself, so that anyone can find their own.
  const languages = LANGUAGES.map(lng => ({
    value: lng,
    label: t('settings.languageName', {lng}),
  }));
  const set = name => value => changeSettings({[name]: value});

  const deleteAll = () =>
    deleteAllData().then(
      // In the device's language, to which the app has just returned.
      () => showToast(i18n.t('settings.deletedAll')),
      () => showToast(t('library.deleteFailed')),
    );

  return (
    <Screen openBottom>
      <ScreenTitle title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <ChipGroup
            label={t('settings.language')}
            options={languages}
            value={language}
            onChange={set('language')}
          />
        </Card>
        <Card>
          <SegmentedControl
            label={t('settings.defaultArena')}
            options={choices.arena}
            value={defaultArena}
            onChange={set('defaultArena')}
          />
          <ChipGroup
            label={t('settings.defaultLevel')}
            options={choices.level}
            value={defaultLevel}
            onChange={set('defaultLevel')}
          />
          <View accessible style={styles.units}>
            <AppText variant="label">{t('settings.units')}</AppText>
            <AppText variant="strong">{t('settings.metres')}</AppText>
          </View>
        </Card>
        <Card>
          <Labelled label={t('settings.data')}>
            <AppText tone="muted">{t('settings.dataNote')}</AppText>
          </Labelled>
          <BackupButton />
          <Button
            variant="danger"
            label={t('settings.deleteAll')}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      </ScrollView>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteAllTitle')}
          body={t('settings.deleteAllBody')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={deleteAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  units: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
