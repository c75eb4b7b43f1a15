// The calls whose function arguments, at these indexes, the worklets Babel plugin converts without a directive.
const WORKLET_ARGUMENT_INDEXES = {
  useAnimatedStyle: [0],
  useAnimatedProps: [0],
  useDerivedValue: [0],
  useAnimatedReaction: [0, 1],
  useFrameCallback: [0],
  useAnimatedScrollHandler: [0],
  scheduleOnUI: [0],
  withTiming: [2],
  withSpring: [2],
  withDecay: [1],
};
const GESTURE_CALLBACK_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

function isGestureBuilder(node) {
  if (node.type === 'CallExpression') {
    return isGestureBuilder(node.callee);
  }
  return node.type === 'MemberExpression' ? isGestureBuilder(node.object) : node.name === 'Gesture';
}

/** Returns whether the expression at `path` is an argument that a library runs on the UI thread. */
export function isUiThreadArgument(path) {
  if (path.listKey !== 'arguments') {
    return false;
  }
  const {callee} = path.parent;
  if (callee.type === 'MemberExpression') {
    return GESTURE_CALLBACK_PATTERN.test(callee.property.name) && isGestureBuilder(callee);
  }
  return (
    Object.hasOwn(WORKLET_ARGUMENT_INDEXES, callee.name) && WORKLET_ARGUMENT_INDEXES[callee.name].includes(path.key)
  );
}

const hasWorkletDirective = (block) => block.directives?.some(({value}) => value.value === 'worklet') ?? false;

export function isWorklet(functionPath) {
  const isTopLevel = !functionPath.getFunctionParent();
  const isInWorkletFile = isTopLevel && hasWorkletDirective(functionPath.scope.getProgramParent().block);
  return hasWorkletDirective(functionPath.node.body) || isUiThreadArgument(functionPath) || isInWorkletFile;
}
