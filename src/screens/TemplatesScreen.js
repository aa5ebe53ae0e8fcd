import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {v4 as uuid} from 'uuid';
import {AppText} from '../components/AppText';
import {FilterChips} from '../components/FilterChips';
import {Screen} from '../components/Screen';
import {ScreenTitle} from '../components/ScreenTitle';
import {GuideEntry, TemplateCard, TemplateSheet} from '../components/templates';
import {space} from '../constants/theme';
import {findTemplates, planFromTemplate} from '../core/plans';
import {useChoices} from '../hooks/useChoices';
import {useOpenEditor} from '../hooks/useOpenEditor';
import {addCopy} from '../stores/libraryStore';

export const TemplatesScreen = () => {
  const {t} = useTranslation();
  const choices = useChoices();
  const openEditor = useOpenEditor();
  const list = useRef(null);
  const [chosen, setChosen] = useState({});
  const [previewed, setPreviewed] = useState(null);
  const found = useMemo(() => findTemplates(chosen), [chosen]);

  const filters = useMemo(
    () =>
      ['level', 'focus'].map(key => ({
        key,
        label: t(`fields.${key}`),
        options: choices[key],
      })),
    [choices, t],
  );
  const filter = useCallback(values => {
    list.current.scrollToOffset({offset: 0, animated: false});
    setChosen(values);
  }, []);
  const renderCard = useCallback(
    ({item}) => <TemplateCard template={item} onOpen={setPreviewed} />,
    [],
  );
  const copyToPlan = () => {
    setPreviewed(null);
    openEditor({
      kind: 'plan',
      id: addCopy(planFromTemplate(previewed, t, uuid)),
    });
  };

  return (
    <Screen openBottom>
      <ScreenTitle title={t('tabs.templates')}>
        <AppText variant="caption" tone="muted" aria-live="polite">
          {t('templates.count', {count: found.length})}
        </AppText>
      </ScreenTitle>
      <FilterChips filters={filters} values={chosen} onChange={filter} />
      <FlatList
        ref={list}
        data={found}
        renderItem={renderCard}
        ListHeaderComponent={GuideEntry}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={styles.cards}
        style={styles.list}
      />
      {previewed && (
        <TemplateSheet
          template={previewed}
          onUse={copyToPlan}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {marginTop: space.md},
  cards: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg},
});
