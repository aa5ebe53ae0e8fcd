import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';
import {useTranslation} from '../../../hooks/useTranslation';
import {Button} from '../../Button';
import {GaitPicker} from '../GaitPicker';
import {PanelHeader} from './PanelHeader';

export const PenPanel = ({tools: {pen, savePen, finishLine}}) => {
  const {t} = useTranslation();
  const isLine = pen.points.length > 1;
  return (
    <>
      <PanelHeader
        onClose={finishLine}
        title={
          isLine
            ? t('common.metres', {value: pen.lengthM})
            : t('course.ridingLine')
        }
        facts={t(
          pen.points.length === 1 ? 'course.nextPointHint' : 'course.drawHint',
        )}>
        <Button
          compact
          variant={isLine ? 'primary' : 'secondary'}
          label={t(isLine ? 'common.done' : 'common.cancel')}
          onPress={finishLine}
        />
      </PanelHeader>
      <GaitPicker hideLabel line={pen} onChange={savePen} style={styles.gait} />
    </>
  );
};

const styles = StyleSheet.create({gait: {paddingHorizontal: space.lg}});
