import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ILLUSTRATION_BACKGROUND } from '../../../constants/colors.js';
import { RADIUS, SPACING } from '../../../constants/layout.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useGetImageUriQuery } from '../../../store/handbook/handbookApi.js';
import { selectActivePackageId } from '../../../store/packages/packagesSlice.js';
import { AppText } from '../../AppText.js';
import { Banner } from '../../Banner.js';
import { Icon } from '../../Icon.js';
import { Touchable } from '../../Touchable.js';
import { ImageViewer } from '../ImageViewer.js';

export function ImageBlock({ block: { fileName, width, height, caption } }) {
  const packageId = useSelector(selectActivePackageId);
  const { currentData: uri, isError } = useGetImageUriQuery({ packageId, fileName });
  const viewer = useSheet();
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const title = caption ?? 'Illustration';

  if (isError || hasDecodeError) {
    return (
      <Banner
        title={title}
        message="This illustration could not be shown. Load the package again."
        style={styles.figure}
      />
    );
  }

  return (
    <>
      <Touchable aria-label={`Enlarge ${title}`} onPress={viewer.open} style={styles.figure}>
        <Image
          source={uri}
          contentFit="contain"
          onError={() => setHasDecodeError(true)}
          style={[styles.image, { aspectRatio: width / height }]}
        />
        <View style={styles.captionRow}>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {title}
          </AppText>
          <Icon name="expand-outline" size={18} color="primary" />
        </View>
      </Touchable>
      {viewer.isOpen && (
        <ImageViewer uri={uri} title={title} aspectRatio={width / height} onClose={viewer.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
  },
  image: { width: '100%', borderRadius: RADIUS.control, backgroundColor: ILLUSTRATION_BACKGROUND },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: 6 },
  caption: { flex: 1 },
});
