export const DEVICE_FILE = 'device.db';

/** A device's first book, where release 1 kept its only one. */
export const FIRST_FILE = 'books.db';

/** Holds every later book, under a random name. */
export const BOOKS_FOLDER = 'books';

export const IN_MEMORY = ':memory:';

/** Starts the name of whatever is kept of a damaged database. */
export const SET_ASIDE = 'damaged-';
