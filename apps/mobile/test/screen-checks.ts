import { screen } from '@testing-library/react-native';

const REQUIRED_STATES = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

const faults = new Set();

function getText(node) {
  if (typeof node === 'string') return node;
  if (node.props['aria-hidden']) return '';
  return getLabel(node) ?? (node.children ?? []).map(getText).join('');
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isPressable({ type, props }) {
  return type === 'Text' ? !!props.onPress : !!props.onClick && props.accessible !== false;
}

function findControlFault(node, hasAccessibleAncestor) {
  const role = node.props.role ?? node.props.accessibilityRole;
  const isInput = node.type === 'TextInput';
  if (!isInput && role !== 'slider' && !isPressable(node)) return undefined;

  const requiredState = REQUIRED_STATES[role];
  if (hasAccessibleAncestor) return 'is inside an accessible view, which VoiceOver does not enter';
  if (!getText(node).trim()) return 'has no accessible name';
  if (!isInput && !role) return 'has no role';
  if (requiredState && node.props.accessibilityState?.[requiredState] === undefined)
    return `has role ${role} and no ${requiredState} state`;
  if (role === 'slider' && node.props['aria-valuenow'] === undefined) return 'has no value';
  return undefined;
}

/** Lists the accessibility faults of the controls in a `toJSON()` tree. */
export function findAccessibilityFaults(node, hasAccessibleAncestor = false) {
  if (typeof node === 'string') return [];
  const fault = findControlFault(node, hasAccessibleAncestor);
  // VoiceOver reaches a link inside a Text through its rotor.
  const groupsChildren = hasAccessibleAncestor || (node.type !== 'Text' && !!node.props.accessible);
  return [
    ...(fault ? [`${node.type} "${getText(node)}" ${fault}`] : []),
    ...(node.children ?? []).flatMap((child) => findAccessibilityFaults(child, groupsChildren)),
  ];
}

function countModals(node) {
  const childCounts = (node.children ?? []).map(countModals);
  return childCounts.reduce((sum, count) => sum + count, node.type === 'Modal' ? 1 : 0);
}

/** React Native reports an error for a string outside a Text; the test renderer does not. */
function hasStringInView({ type, children }) {
  return (children ?? []).some((child) =>
    typeof child === 'string' ? type === 'View' : hasStringInView(child),
  );
}

/** Runs before each press and when the app closes, so every test checks the screens it visits. */
export function recordScreenFaults() {
  const root = { type: 'Root', props: {}, children: [screen.toJSON() ?? []].flat() };
  findAccessibilityFaults(root).forEach((fault) => faults.add(fault));
  if (hasStringInView(root)) faults.add('A View has a string child outside a Text');
  if (countModals(root) > 1) faults.add('Two Modals are open; iOS presents only the first');
}

/** Returns the recorded faults and clears them. */
export function takeScreenFaults() {
  const recordedFaults = [...faults];
  faults.clear();
  return recordedFaults;
}
