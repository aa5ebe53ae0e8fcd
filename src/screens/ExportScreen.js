import Share from 'lucide-react-native/icons/share';
import {useMemo, useRef} from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionBar} from '../components/ActionBar';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Notice} from '../components/Notice';
import {Screen} from '../components/Screen';
import {TopBar} from '../components/TopBar';
import {
  ExportOptions,
  FilePreview,
  PageCamera,
  PagePreview,
} from '../components/export';
import {READING_WIDTH_PX, space} from '../constants/theme';
import {entryOf, writeDesignFiles} from '../core/backup';
import {layOutSheet, linkedDesigns, safeName} from '../core/sheets';
import {useExport} from '../hooks/useExport';
import {useExportOptions} from '../hooks/useExportOptions';
import {useLinkedItems} from '../hooks/useLinkedItems';
import {useTranslation} from '../hooks/useTranslation';
import {prepareDesignFiles, preparePdf, preparePng} from '../services/export';

// The top bar, the options and the action bar; the preview takes the rest.
const CONTROLS_PX = 372;
const LEAST_PREVIEW_PX = 260;

const usePreviewSize = () => {
  const {width, height} = useWindowDimensions();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return {
    widthPx: Math.min(width, READING_WIDTH_PX) - left - right,
    heightPx: Math.max(LEAST_PREVIEW_PX, height - top - bottom - CONTROLS_PX),
  };
};

export const ExportScreen = ({route}) => {
  const {item} = route.params;
  const {t, language} = useTranslation();
  const {format, paper, orientation, notes, table} = useExportOptions();
  const {status, linked, saved, damaged, retry} = useLinkedItems(item);
  const previewSize = usePreviewSize();
  const camera = useRef(null);
  const name = safeName(item.title, t(`kinds.${item.kind}`));
  const sheet = useMemo(
    () =>
      layOutSheet({
        item,
        linked,
        options: {paper, orientation, notes, table},
        t,
      }),
    [item, linked, paper, orientation, notes, table, t],
  );

  const preparers = {
    pdf: () => preparePdf({sheet, name, language}),
    png: onProgress =>
      preparePng({
        sheet,
        name,
        onProgress,
        showPage: (page, widthPx) => camera.current.show(sheet, page, widthPx),
      }).finally(() => camera.current?.clear()),
    file: () =>
      prepareDesignFiles({
        files: writeDesignFiles([item, ...saved].map(entryOf)),
        name,
      }),
  };
  const {start, progress} = useExport(preparers[format]);
  const idleLabel = t(format === 'file' ? 'export.shareFile' : 'export.share');
  const busyLabel = progress
    ? t('export.progress', {percent: Math.round(progress * 100)})
    : t('export.preparing');

  return (
    <Screen stage>
      <PageCamera ref={camera} />
      <TopBar>
        <AppText
          variant="heading"
          role="heading"
          aria-level={1}
          style={styles.title}>
          {t('export.title')}
        </AppText>
      </TopBar>
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'failed' && (
          <Notice
            role="alert"
            tone="danger"
            message={t('export.linksUnread')}
            action={{label: t('common.retry'), onPress: retry}}
            style={styles.notice}
          />
        )}
        {damaged > 0 && (
          <Notice
            role="alert"
            message={t('export.linksDamaged', {count: damaged})}
            style={styles.notice}
          />
        )}
        {status === 'loading' ? (
          <ActivityIndicator
            aria-label={t('export.preparing')}
            style={{height: previewSize.heightPx}}
          />
        ) : format === 'file' ? (
          <FilePreview
            name={name}
            linkedCount={saved.length}
            {...previewSize}
          />
        ) : (
          <PagePreview sheet={sheet} {...previewSize} />
        )}
        <ExportOptions
          kind={item.kind}
          hasTables={
            item.kind !== 'plan' || linkedDesigns(item, linked).length > 0
          }
        />
      </ScrollView>
      <ActionBar>
        <Button
          icon={Share}
          label={progress === null ? idleLabel : busyLabel}
          aria-busy={progress !== null}
          disabled={status !== 'ready'}
          onPress={start}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: {flex: 1, marginLeft: space.xs},
  content: {paddingTop: space.sm},
  notice: {marginHorizontal: space.lg, marginBottom: space.sm},
});
