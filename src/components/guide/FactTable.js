import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {topicOf} from '../../core/guide';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText';
import {Card} from '../Card';

/** What defines each of the movements `keys`, a column for each. A shared fact is given once. */
export const FactTable = ({keys, gait}) => {
  const {t} = useTranslation();
  const facts = keys.map(key => topicOf(key).facts);
  return (
    <Card style={styles.table}>
      {Object.keys(facts[0]).map(name => {
        const values = [...new Set(facts.map(each => each[name]))];
        const label = t(`guide.facts.${name}.label`);
        const isShared = values.length < keys.length;
        return (
          <View key={name} accessible>
            <AppText variant="label">
              {isShared ? t('guide.inBoth', {label}) : label}
            </AppText>
            <View style={styles.values}>
              {values.map(value => (
                <AppText key={value} style={styles.value}>
                  {t(`guide.facts.${name}.${value}`)}
                </AppText>
              ))}
            </View>
          </View>
        );
      })}
      {gait === 'canter' && (
        <AppText variant="caption" tone="muted">
          {t('guide.inCanter')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  table: {gap: space.md},
  values: {flexDirection: 'row', gap: space.xl},
  value: {flex: 1},
});
