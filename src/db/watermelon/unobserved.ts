/**
 * Stands in for RxJS inside WatermelonDB (see metro.config.js), which saves 57 kB gzipped. Screens
 * hear of changes through `onCommit`, so all that Watermelon does with it is announce to nobody.
 */
class Unobserved {
  next(): void {}
  complete(): void {}
}

export const Subject = Unobserved;
export const BehaviorSubject = Unobserved;
