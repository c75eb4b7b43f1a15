import path from 'node:path';
import {parseSync, traverse} from '@babel/core';
import {isUiThreadArgument, isWorklet} from './workletSyntax';

const UI_THREAD_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

function parseProgram(source) {
  let programPath;
  traverse(parseSync(source, {babelrc: false, configFile: false, parserOpts: {plugins: ['jsx']}}), {
    Program(visitedPath) {
      programPath = visitedPath;
    },
  });
  return programPath;
}

/** Follows imports, aliases and useCallback from `binding` to its value: a syntax path, or a package's name. */
function resolveValue(binding, filePath, programs) {
  const declaration = binding.path;
  if (binding.kind === 'module') {
    const specifier = declaration.parent.source.value;
    const importedPath = path.join(path.dirname(filePath), `${specifier}.js`);
    const exported = programs.get(importedPath)?.scope.getBinding(declaration.node.imported?.name);
    return exported ? resolveValue(exported, importedPath, programs) : {packageName: specifier};
  }
  const isSimpleVariable = declaration.isVariableDeclarator() && declaration.get('id').isIdentifier();
  const value = isSimpleVariable ? declaration.get('init') : declaration;
  const isCallback = value.isCallExpression() && value.node.callee.name === 'useCallback';
  return {valuePath: isCallback ? value.get('arguments.0') : value, filePath};
}

/** Returns why the value of `binding` cannot run on the UI thread, or null when it can. */
function describeValueFault(binding, isCalled, filePath, programs) {
  const value = resolveValue(binding, filePath, programs);
  if (value.packageName) {
    return isCalled && !UI_THREAD_PACKAGES.includes(value.packageName) ? 'is not a worklet' : null;
  }
  if (value.valuePath.isFunction()) {
    return isWorklet(value.valuePath) ? null : 'is not a worklet';
  }
  if (value.valuePath.isObjectExpression()) {
    const members = value.valuePath
      .get('properties')
      .map((member) => (member.isObjectProperty() ? member.get('value') : member));
    const isFaulty = (member) => {
      const memberBinding = member.isIdentifier() && member.scope.getBinding(member.node.name);
      return memberBinding
        ? describeValueFault(memberBinding, false, value.filePath, programs)
        : member.isFunction() && !isWorklet(member);
    };
    return members.some(isFaulty) ? 'holds a function that is not a worklet' : null;
  }
  return isCalled ? 'is not known to be a worklet' : null;
}

function describeReferenceFault(reference, filePath, programs) {
  const binding = reference.scope.getBinding(reference.node.name);
  const worklet = reference.getAncestry().findLast((ancestor) => ancestor.isFunction() && isWorklet(ancestor));
  if (!binding) {
    return null;
  }
  if (!worklet) {
    return isUiThreadArgument(reference) ? describeValueFault(binding, true, filePath, programs) : null;
  }
  const isScheduledCallback = reference.key === 0 && reference.parent.callee?.name === 'scheduleOnRN';
  if (binding.path === worklet || binding.path.isDescendant(worklet)) {
    return null;
  }
  // The plugin copies a worklet's closure where the worklet is defined, and unpacks it inside the body.
  if (
    binding.kind !== 'module' &&
    binding.scope === worklet.parentPath.scope &&
    binding.path.node.start > worklet.node.start
  ) {
    return 'is declared after the worklet that uses it';
  }
  if (reference.find((ancestor) => ancestor.listKey === 'params' && ancestor.parentPath === worklet)) {
    return 'is captured in a default parameter';
  }
  return isScheduledCallback ? null : describeValueFault(binding, reference.key === 'callee', filePath, programs);
}

/** Returns one message per value that a worklet uses and the UI thread lacks. `sources` maps file paths to code. */
export function findWorkletFaults(sources) {
  const programs = new Map(Object.entries(sources).map(([filePath, source]) => [filePath, parseProgram(source)]));
  const faults = [];
  programs.forEach((program, filePath) =>
    program.traverse({
      ReferencedIdentifier(reference) {
        const fault = describeReferenceFault(reference, filePath, programs);
        if (fault) {
          faults.push(`${filePath}:${reference.node.loc.start.line}: ${reference.node.name} ${fault}`);
        }
      },
    }),
  );
  return faults;
}
