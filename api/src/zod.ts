// Written by `npm run api` from the server. Do not edit.
import * as z from 'zod';
