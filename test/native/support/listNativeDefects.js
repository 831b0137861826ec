import { StyleSheet } from 'react-native';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch'];
const NUMBER_PAD_INPUT_MODES = ['decimal', 'numeric', 'tel'];

const listChildren = (node) => node.children ?? [];
const isElement = (node) => typeof node !== 'string';
const listDescendants = (node) =>
  listChildren(node)
    .filter(isElement)
    .flatMap((child) => [child, ...listDescendants(child)]);
const getText = (node) => (isElement(node) ? listChildren(node).map(getText).join(' ') : node);
const getRole = ({ props }) => props.role ?? props.accessibilityRole;
const isControl = (node) => node.type === 'TextInput' || CONTROL_ROLES.includes(getRole(node));

function getSpokenName(node) {
  const ariaLabel = getRole(node) === 'switch' ? undefined : node.props['aria-label'];
  return node.props.accessibilityLabel ?? ariaLabel ?? getText(node);
}

/** What works in a browser and fails on a phone, as predicates on a host element. */
const DEFECT_PREDICATES = {
  'text outside Text': (node) => node.type !== 'Text' && !listChildren(node).every(isElement),
  'control without a spoken name': (node) => isControl(node) && !getSpokenName(node).trim(),
  'accessible element that hides a control from screen readers': (node) =>
    node.props.accessible && listDescendants(node).some(isControl),
  'number pad that iOS cannot close': ({ props }) =>
    NUMBER_PAD_INPUT_MODES.includes(props.inputMode) && !props.enterKeyHint,
  'fontWeight, which makes Android drop a custom font': ({ type, props }) =>
    ['Text', 'TextInput'].includes(type) && StyleSheet.flatten(props.style)?.fontWeight,
  'aria-live, which Text ignores': ({ type, props }) => type === 'Text' && props['aria-live'],
};

/** `tree` is the result of `screen.toJSON()`. */
export function listNativeDefects(tree) {
  return listDescendants({ children: [tree].flat() }).flatMap((node) =>
    Object.entries(DEFECT_PREDICATES)
      .filter(([, hasDefect]) => hasDefect(node))
      .map(([defect]) => `${defect}: ${node.type} "${getSpokenName(node)}"`),
  );
}
