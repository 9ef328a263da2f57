import type { PushSender } from '../src/alerts/PushSender.js';

export const loggingPushSender: PushSender = {
  sendPush: ({ title, body }) => {
    console.log(`Push: ${title}. ${body}`);
    return Promise.resolve('accepted');
  },
};
