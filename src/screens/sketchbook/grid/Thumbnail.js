import { useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useStores } from '../../../hooks/useStores';
import { StrokeLayer } from '../StrokeLayer';

/**
 * Shows the PNG of `sketch`. Without a current PNG it calls `onImageMissing(id)` and draws the
 * strokes, and keeps drawing them while mounted, since a switch to the new PNG would flicker.
 */
export function Thumbnail({ sketch, onImageMissing }) {
  const { sketches } = useStores();
  const [image, setImage] = useState(null);
  const [wasImageMissing, setWasImageMissing] = useState(false);

  const reportMissingImage = useCallback(() => {
    setWasImageMissing(true);
    onImageMissing(sketch.id);
  }, [onImageMissing, sketch.id]);

  useEffect(() => {
    let isCurrent = true;
    sketches.loadImageUri(sketch).then((uri) => {
      if (!isCurrent) return;
      if (uri) setImage({ sketch, uri });
      else reportMissingImage();
    });
    return () => {
      isCurrent = false;
    };
  }, [reportMissingImage, sketch, sketches]);

  if (wasImageMissing || sketch.thumbnailPath === null) {
    return <StrokeLayer strokes={sketch.strokes} />;
  }
  if (image?.sketch !== sketch) return null;
  return (
    <Image
      aria-hidden
      source={{ uri: image.uri }}
      // Android otherwise decodes the PNG at full size.
      resizeMethod="resize"
      fadeDuration={0}
      onError={reportMissingImage}
      style={StyleSheet.absoluteFill}
    />
  );
}
