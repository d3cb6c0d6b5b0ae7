import { isValidResult } from '../domain/interview';
import { createRecordStore } from './createRecordStore';

export function createInterviewStores(dependencies) {
  return {
    interviewResults: createRecordStore(
      { name: 'interviewResults', isValid: isValidResult },
      dependencies,
    ),
  };
}
