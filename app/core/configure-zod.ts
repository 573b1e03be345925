import { z } from 'zod';

// The content security policy forbids the generated code that zod would otherwise try.
z.config({ jitless: true });
