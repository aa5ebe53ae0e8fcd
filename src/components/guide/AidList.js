import {StyleSheet, View} from 'react-native';
import {radius, space, stageColours} from '../../constants/theme';
import {AIDS, insideOf, sideOfAid} from '../../core/guide';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';

/** The key to the marks on the horse. Choosing an aid shows its mark alone. */
export const AidList = ({demonstration, chosen, onChoose}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      <AppText variant="caption" tone="muted">
        {t(`guide.insideIs.${insideOf(demonstration)}`)}
      </AppText>
      {AIDS.map((aid, index) => (
        <ListRow
          key={aid}
          role="checkbox"
          aria-checked={aid === chosen}
          selected={aid === chosen}
          title={t(
            aid === 'eyes'
              ? 'guide.aidNames.eyes'
              : `guide.aidNames.${aid}.${sideOfAid(aid, demonstration)}`,
          )}
          subtitle={t(`guide.topics.${demonstration.key}.aids.${aid}`)}
          leading={
            <View style={styles.badge}>
              <AppText variant="control" tone="ground">
                {index + 1}
              </AppText>
            </View>
          }
          onPress={() => onChoose(aid === chosen ? null : aid)}
        />
      ))}
      <AppText variant="caption" tone="muted">
        {t('guide.marksKey')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.sm},
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.pill,
    backgroundColor: stageColours.ink,
  },
});
