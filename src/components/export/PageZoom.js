import {ScrollView, StyleSheet} from 'react-native';
import {Sheet} from '../Sheet';
import {Page} from './Page';

const PX_PER_PT = 1.2;

/** A page at a size that can be read, scrolling both ways. */
export const PageZoom = ({title, sheet, page, onClose}) => (
  <Sheet tall title={title} onClose={onClose}>
    <ScrollView focusable>
      <ScrollView horizontal focusable contentContainerStyle={styles.centred}>
        <Page sheet={sheet} page={page} widthPx={sheet.widthPt * PX_PER_PT} />
      </ScrollView>
    </ScrollView>
  </Sheet>
);

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
});
