// On Node 20, `--import tsx` leaves threads alone, so a thread run from source preloads this.
import { register } from 'tsx/esm/api';

register();
