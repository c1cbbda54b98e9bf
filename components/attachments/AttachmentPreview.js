import { useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/AppContext';
import { CONTENT_COLUMN, SPACE } from '../../context/tokens';
import Banner from '../ui/Banner';
import PagingBar from '../ui/PagingBar';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useLayoutSize } from '../ui/useLayoutSize';
import PreviewPage from './PreviewPage';

function AttachmentPreview({ attachments, initialIndex, onClose }) {
  const { attachmentFiles } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { runAction, error, clearError } = useAsyncAction();
  const [index, setIndex] = useState(initialIndex);
  const [size, handleLayout] = useLayoutSize();
  const listRef = useRef(null);

  const renderPage = ({ item }) => (
    <View style={size}>
      <PreviewPage
        attachment={item}
        onOpen={() => runAction(() => attachmentFiles.openFile(item))}
      />
    </View>
  );

  return (
    <Modal
      aria-label="Preview"
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader title="Preview" onBack={onClose} />
        <Banner
          message={error && 'No app on this phone could open the file.'}
          onDismiss={clearError}
        />
        <View testID="attachment-pages" style={styles.pages} onLayout={handleLayout}>
          {size && (
            <FlatList
              // Remounting after a rotation keeps the current page.
              key={size.width}
              ref={listRef}
              data={attachments}
              renderItem={renderPage}
              getItemLayout={(_, pageIndex) => ({
                index: pageIndex,
                length: size.width,
                offset: pageIndex * size.width,
              })}
              initialScrollIndex={index}
              initialNumToRender={1}
              windowSize={3}
              onScroll={({ nativeEvent }) =>
                setIndex(Math.round(nativeEvent.contentOffset.x / size.width))
              }
              horizontal
              pagingEnabled
              bounces={false}
              showsHorizontalScrollIndicator={false}
              tabIndex={0}
            />
          )}
        </View>
        <View style={[styles.footer, { marginBottom: bottom }]}>
          <PagingBar
            title={`${index + 1} of ${attachments.length}`}
            unit="attachment"
            hasPrevious={index > 0}
            hasNext={index < attachments.length - 1}
            onStep={(step) =>
              listRef.current.scrollToIndex({ index: index + step, animated: false })
            }
          />
        </View>
      </Screen>
    </Modal>
  );
}

export default AttachmentPreview;

const styles = StyleSheet.create({
  pages: { flex: 1 },
  footer: { ...CONTENT_COLUMN, padding: SPACE.sm },
});
