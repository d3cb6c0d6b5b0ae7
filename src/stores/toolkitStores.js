import { getCustomToolContent, isValidCustomTool } from '../domain/customTool';
import { EMPTY_TOOLKIT, isValidToolkit, mergeToolkits } from '../domain/toolkit';
import { isString } from '../domain/validation';
import { createLogStore } from './createLogStore';
import { createRecordStore } from './createRecordStore';
import { createValueStore } from './createValueStore';

export function createToolkitStores(dependencies) {
  return {
    toolkit: createValueStore(
      {
        name: 'toolkit',
        defaultValue: EMPTY_TOOLKIT,
        isValid: isValidToolkit,
        merge: mergeToolkits,
      },
      dependencies,
    ),
    customTools: createRecordStore(
      { name: 'customTools', isValid: isValidCustomTool, getContent: getCustomToolContent },
      dependencies,
    ),
    toolUses: createLogStore(
      { name: 'toolUses', isValidEvent: ({ toolId }) => isString(toolId) },
      dependencies,
    ),
  };
}
