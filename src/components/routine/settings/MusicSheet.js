import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {nextSectionTimes} from '../../../core/routines';
import {useDocument} from '../../../hooks/useDocument';
import {usePatchRoutine, useRoutine, withId} from '../../../hooks/useRoutine';
import {useTranslation} from '../../../hooks/useTranslation';
import {AppText} from '../../AppText';
import {Button} from '../../Button';
import {Sheet} from '../../Sheet';
import {FreestyleWarnings} from './FreestyleWarnings';
import {MusicSectionFields} from './MusicSectionFields';
import {MusicStrip} from './MusicStrip';

export const MusicSheet = ({onClose}) => {
  const {t} = useTranslation();
  const sections = useDocument(item => item.musicSections);
  const {ride} = useRoutine();
  const patch = usePatchRoutine();
  const add = () =>
    patch(({musicSections}) => ({
      musicSections: [
        ...musicSections,
        withId({name: '', ...nextSectionTimes(musicSections, ride)}),
      ],
    }));

  return (
    <Sheet
      label={t('freestyle.name')}
      title={t('freestyle.sections')}
      onClose={onClose}
      footer={
        <Button
          icon={Plus}
          label={t('freestyle.addSection')}
          onPress={add}
          style={styles.add}
        />
      }>
      <MusicStrip />
      {!sections.length && (
        <AppText tone="muted">{t('freestyle.noSections')}</AppText>
      )}
      {sections.map((section, index) => (
        <MusicSectionFields key={section.id} section={section} index={index} />
      ))}
      <FreestyleWarnings />
    </Sheet>
  );
};

const styles = StyleSheet.create({add: {flex: 1}});
