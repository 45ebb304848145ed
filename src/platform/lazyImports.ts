// Sets up what `import()` fetches a browser's code with.
import 'expo';
