// A plain image. React Native Web's Image is three elements, and is drawn twice more as it loads.

export function Picture({ source, style, onError }) {
  const cropped = { objectFit: 'cover', flexShrink: 0, ...style };
  return <img alt="" draggable={false} src={source?.uri} style={cropped} onError={onError} />;
}
