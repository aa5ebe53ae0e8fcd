import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../../constants/theme';
import {fenceCount, totalLengthM} from '../../../core/course';
import {useTranslation} from '../../../hooks/useTranslation';
import {formatArena} from '../../../i18n/formats';
import {Figures} from '../../Figures';
import {ArenaSheet} from '../sheets/ArenaSheet';
import {ContentsSheet} from '../sheets/ContentsSheet';
import {ToolRow} from './ToolRow';

export const OverviewPanel = ({course, tools}) => {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <>
      <Figures
        style={styles.figures}
        figures={[
          {
            label: t('fields.arena'),
            value: formatArena(`${course.arenaWidthM}x${course.arenaLengthM}`),
          },
          {
            label: t('course.fences'),
            value: fenceCount(course),
            testID: 'course-fences',
          },
          {
            label: t('course.route'),
            value: t('common.metres', {value: totalLengthM(course)}),
            testID: 'course-route',
          },
        ]}
      />
      <ToolRow
        tools={[
          {
            label: t('course.obstacles'),
            icon: Plus,
            variant: 'primary',
            onPress: tools.openLibrary,
          },
          {label: t('course.drawLine'), icon: Spline, onPress: tools.startLine},
          {
            label: t('fields.arena'),
            icon: Ruler,
            onPress: () => setSheet('arena'),
          },
          {
            label: t('course.list'),
            icon: List,
            onPress: () => setSheet('contents'),
          },
        ]}
      />
      {sheet === 'arena' && <ArenaSheet course={course} onClose={close} />}
      {sheet === 'contents' && (
        <ContentsSheet
          course={course}
          onSelect={tools.select}
          onClose={close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  figures: {
    paddingHorizontal: space.xl,
    columnGap: space.md,
    justifyContent: 'space-between',
  },
});
