// A layer of the app. While `covered`, neither a pointer, the keyboard nor a screen reader reaches it.

const LAYER = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
  isolation: 'isolate',
};

export function Layer({ covered, children }) {
  return (
    <div inert={covered} aria-hidden={covered} style={LAYER}>
      {children}
    </div>
  );
}
