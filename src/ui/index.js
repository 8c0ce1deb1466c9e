// The kit. It knows nothing of academies.
export * from './buttons.jsx';
export * from './choices.jsx';
export * from './entries.jsx';
export * from './Ink.jsx';
export * from './layout.jsx';
export * from './lists.jsx';
export * from './look.jsx';
export * from './MomentPicker';
export * from './Overlaid.jsx';
export * from './overlays.js';
export * from './PageFrame.jsx';
export * from './sheets.jsx';
export * from './signs.jsx';
export * from './tokens.js';
