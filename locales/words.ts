import type account from "./en/account.json";
import type carrier from "./en/carrier.json";
import type chat from "./en/chat.json";
import type common from "./en/common.json";
import type emergency from "./en/emergency.json";
import type errors from "./en/errors.json";
import type home from "./en/home.json";
import type mail from "./en/mail.json";
import type notices from "./en/notices.json";
import type offers from "./en/offers.json";
import type pages from "./en/pages.json";
import type post from "./en/post.json";
import type request from "./en/request.json";
import type safety from "./en/safety.json";
import type signIn from "./en/signIn.json";
import type signInMail from "./en/signInMail.json";
import type terms from "./en/terms.json";
import type trips from "./en/trips.json";

/** English gives the keys their types. `completeness.test.ts` holds the other languages to it. */
export interface AppWords {
  common: typeof common;
  errors: typeof errors;
  terms: typeof terms;
  signIn: typeof signIn;
  account: typeof account;
  safety: typeof safety;
  chat: typeof chat;
  offers: typeof offers;
  trips: typeof trips;
  home: typeof home;
  post: typeof post;
  request: typeof request;
  emergency: typeof emergency;
  carrier: typeof carrier;
}

export interface ServerWords extends AppWords {
  notices: typeof notices;
  mail: typeof mail;
  pages: typeof pages;
  signInMail: typeof signInMail;
}
