import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: Photo[];
  index: number;
  onSwipe: (index: number) => void;
}

/** One photo to a page. Only the neighbors of the one in view are decoded. */
export function PhotoPager({ photos, index, onSwipe }: Props) {
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pageInView = useRef(index);
  const showPage = (page: number) =>
    pager.current?.scrollTo({ x: page * size.width, animated: false });

  // A swipe moves the pages itself. Only a button's change of index needs to.
  useEffect(() => {
    if (pageInView.current !== index) showPage((pageInView.current = index));
  });

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={() => showPage(index)}
      onScroll={({ nativeEvent }) => {
        const page = Math.round(nativeEvent.contentOffset.x / size.width);
        if (page !== pageInView.current && photos[page]) onSwipe((pageInView.current = page));
      }}
    >
      {photos.map((photo, page) => (
        <View key={photo.id} aria-hidden={page !== index} style={size}>
          {Math.abs(page - index) <= 1 && (
            <PhotoImage photo={photo} copy="full" style={styles.fill} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
