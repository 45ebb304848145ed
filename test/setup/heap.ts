// Jest gives a worker half a second to exit, which is too little to free a gigabyte of garbage.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const COLLECT_ABOVE_BYTES = 400e6;

afterAll(() => {
  if (process.memoryUsage().heapUsed < COLLECT_ABOVE_BYTES) return;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
});
