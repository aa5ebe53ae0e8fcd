import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';
import {Button} from '../../Button';
import {GaitPicker} from '../GaitPicker';
import {PanelHeader} from './PanelHeader';

export const PenPanel = ({tools: {pen, savePen, finishLine}}) => {
  const {t} = useTranslation();
  return (
    <>
      <PanelHeader
        title={
          pen.lengthM
            ? t('common.metres', {value: pen.lengthM})
            : t('course.ridingLine')
        }
        facts={t('course.drawHint')}>
        <Button compact label={t('common.done')} onPress={finishLine} />
      </PanelHeader>
      <GaitPicker hideLabel line={pen} onChange={savePen} style={styles.gait} />
    </>
  );
};

const styles = StyleSheet.create({gait: {paddingHorizontal: space.lg}});
