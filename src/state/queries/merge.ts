import { checkMerge } from '../../actions/checkMerge';
import type { Merge } from '../../domain/correction/merge';
import { defineRead, useRead } from './useRead';

const mergeCheck = defineRead({ run: checkMerge });

export const useMergeCheck = (merge: Merge) => useRead(mergeCheck, merge);
