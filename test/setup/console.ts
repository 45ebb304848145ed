// An error or a warning fails its test. A test that expects one replaces it with jest.spyOn.
import { format } from 'node:util';

const logged = [];

for (const level of ['error', 'warn']) {
  const print = console[level];
  console[level] = (...parts) => {
    logged.push(new Error(`console.${level}: ${format(...parts)}`));
    print.apply(console, parts);
  };
}

function failIfLogged() {
  const [first] = logged.splice(0);
  if (first) throw first;
}

afterEach(failIfLogged);
afterAll(failIfLogged);
