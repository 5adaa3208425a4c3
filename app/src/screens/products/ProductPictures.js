import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { colors, layout, radius } from '../../styles/theme';

export function ProductPictures({ product: { images, name } }) {
  const [shown, setShown] = useState(0);
  return (
    <>
      <Picture url={images[shown]} label={name} style={styles.large} />
      {images.length > 1 && (
        <View style={layout.wrap}>
          {images.map((url, index) => (
            <Touchable
              key={index}
              label={`Picture ${index + 1}`}
              onPress={() => setShown(index)}
              style={[styles.thumb, index === shown && styles.shown]}
            >
              <Picture url={url} size={44} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  large: { height: 180 },
  thumb: { borderWidth: 2, borderColor: 'transparent', borderRadius: radius.sm + 2 },
  shown: { borderColor: colors.action },
});
