// The kit. It knows nothing of academies.
export * from './buttons.jsx';
export * from './choices.jsx';
export * from './fields.jsx';
export * from './AppText.jsx';
export * from './layout.jsx';
export * from './lists.jsx';
export * from './theme.jsx';
export * from './DataGrid.jsx';
export * from './DateTimeButton';
export * from './DetailLine.jsx';
export * from './OverlayHost.jsx';
export * from './overlays.js';
export * from './PageFrame.jsx';
export * from './sheets.jsx';
export * from './indicators.jsx';
export * from './tokens.js';
export * from './Picture';
