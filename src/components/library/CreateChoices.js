import {StyleSheet, View} from 'react-native';
import {KINDS} from '../../constants/enumerations';
import {colours, space} from '../../constants/theme';
import {useTranslation} from '../../hooks/useTranslation';
import {ListRow} from '../ListRow';
import {KIND_ICONS} from './kindIcons';

export const CreateChoices = ({onCreate, inSheet = false}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.choices}>
      {KINDS.map(kind => (
        <ListRow
          key={kind}
          inSheet={inSheet}
          icon={KIND_ICONS[kind]}
          barColour={colours.kind[kind]}
          label={t(`library.create.${kind}`)}
          title={t(`library.create.${kind}`)}
          subtitle={t(`library.about.${kind}`)}
          onPress={() => onCreate({kind})}
          style={styles.choice}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  choices: {gap: space.sm},
  choice: {paddingVertical: 6},
});
