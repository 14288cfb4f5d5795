import { setGlobalOptions } from 'firebase-functions/options';

// The default of 100 instances for each function exceeds a new project's CPU quota, and has no
// ceiling on cost. An instance serves up to 80 requests at once.
setGlobalOptions({ maxInstances: 5 });
