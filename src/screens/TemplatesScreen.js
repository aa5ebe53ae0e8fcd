import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../components/AppText';
import {FilterChips} from '../components/FilterChips';
import {Screen} from '../components/Screen';
import {ScreenTitle} from '../components/ScreenTitle';
import {GuideEntry, TemplateCard, TemplateSheet} from '../components/templates';
import {space} from '../constants/theme';
import {findTemplates} from '../core/plans';
import {useChoices} from '../hooks/useChoices';
import {useTranslation} from '../hooks/useTranslation';

const CARDS_IN_VIEW = 4;

// Keyed by place, a filter rewrites the cards in view, and those below a moment later.
const placeOf = (template, index) => String(index);
const CardInPlace = ({template, isInView, onOpen}) => {
  const before = useDeferredValue(template);
  return (
    <TemplateCard template={isInView ? template : before} onOpen={onOpen} />
  );
};

export const TemplatesScreen = () => {
  const {t} = useTranslation();
  const choices = useChoices();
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
    ({item, index}) => (
      <CardInPlace
        template={item}
        isInView={index < CARDS_IN_VIEW}
        onOpen={setPreviewed}
      />
    ),
    [],
  );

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
        keyExtractor={placeOf}
        initialNumToRender={CARDS_IN_VIEW}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={styles.cards}
        style={styles.list}
      />
      {previewed && (
        <TemplateSheet
          template={previewed}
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
