import { serve } from '../../bin/serve';

void serve(process.argv[2], Number(process.argv[3]));
