import { z } from 'zod';

// Otherwise zod tries `new Function`, which the web app's content security policy reports.
z.config({ jitless: true });
