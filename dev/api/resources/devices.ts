import * as v from 'valibot';

import { NO_CONTENT, parseInput } from '../http';
import type { Routes } from '../route';

const deviceTokenSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9._:-]{1,200}$/));
const registrationSchema = v.object({ token: deviceTokenSchema });

export const deviceRoutes: Routes = {
  'POST /devices'({ account, body }) {
    account.deviceTokens.add(parseInput(registrationSchema, body).token);
    return NO_CONTENT;
  },

  'DELETE /devices/:token'({ account, pathParameters }) {
    account.deviceTokens.delete(parseInput(deviceTokenSchema, pathParameters[0]));
    return NO_CONTENT;
  },
};
