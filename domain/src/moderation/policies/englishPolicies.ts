import type { Policy, PolicyId } from './policy';

export const englishPolicies: Record<PolicyId, Policy> = {
  terms: {
    title: 'Terms of service',
    summary:
      'OneTwo is a free community and training log for amateur boxers. By signing up, you agree to these terms.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 14 or older to sign up. You sign in with Kakao, Naver, Google or Apple. Without an account you can still read boards, tournaments and gyms.',
          'Your account is for you alone. Do not pose as another person or a gym.',
        ],
      },
      {
        heading: 'Cost',
        paragraphs: ['OneTwo is free, and nothing is sold in the app.'],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'You keep the rights to your text, photos and records. OneTwo stores and shows them only as needed to run the service.',
          'Post only what you have the right to post. Ask first before sharing a photo or sparring video that shows someone else.',
        ],
      },
      {
        heading: 'Enforcement',
        paragraphs: [
          'There is no tolerance for abuse, harassment, sexual content or anything else against the community rules. We may remove such content and suspend the account, and we notify you when we do.',
          'While suspended you can still read, keep a private log, contact us, export your data and delete your account. To appeal, use Contact us in Settings.',
        ],
      },
      {
        heading: 'Safety and accuracy',
        paragraphs: [
          'Posts on training, weight cutting and diet are members’ experience, not medical advice. Spar only with a coach present and with protective gear.',
          'Tournament dates, bout orders and estimated times can change; the organiser’s word always comes first. Records on profiles are entered by members themselves.',
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: ['You can delete your account at any time in Settings.'],
      },
      {
        heading: 'Changes and governing law',
        paragraphs: [
          'Changes are published on this page with their effective date. The laws of the Republic of Korea govern these terms.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'We process only what the service needs. There are no advertising or analytics tools, and we never sell personal data.',
    sections: [
      {
        heading: 'What we process, and why',
        paragraphs: [
          'Sign-up and sign-in: the provider and its identifier for you, a token needed to unlink it, your nickname and your acceptance of the terms. Your birth year is used for the age check and for protections for minors. If Google or Apple passes on an email address, it may be stored with your sign-in record.',
          'What you enter: bio, photos, posts, comments, votes, likes, follows, blocks, messages, training log, routines, results, favourite tournaments, settings, reports and contact requests.',
          'Gyms: the name and note on a membership request, and the proof photo on a coach application. The proof photo is deleted once the application is decided.',
          'Notifications: the push token of a device on which you allowed them. It is deleted when you sign out.',
        ],
      },
      {
        heading: 'Location and photos',
        paragraphs: [
          'Your device’s position is used only to find your district and the distance to gyms, and never leaves the device. The server stores only the district code that you confirm, which is also attached to your posts.',
          'Photos are re-encoded before upload, which removes their location data.',
        ],
      },
      {
        heading: 'Who can see what',
        paragraphs: [
          'Anyone can see your nickname, bio, gym, record, badges, album, posts and comments. Members can see follow lists. Each log entry follows the visibility that you chose for it.',
          'Messages are visible to the two people in the conversation. If one is reported, operators see a copy of that message alone. The name on a membership request is visible to you and that gym’s coaches.',
        ],
      },
      {
        heading: 'Processors and other services',
        paragraphs: [
          'Sign-in, data storage and server processing use Firebase, by Google LLC. Server processing runs in the Seoul region, and sign-in data may be processed in the United States. Photos are kept in storage that we manage, and pushes pass through Apple’s and Google’s notification services.',
          'Videos and their thumbnails load from YouTube, under YouTube’s privacy policy. Otherwise we disclose data only when the law requires it.',
        ],
      },
      {
        heading: 'Retention and deletion',
        paragraphs: [
          'We keep your data until you delete your account, and start deleting it at once. Posts and comments are deleted or left without an author, as you choose. A report under review, and its copy of the content, is kept until the review ends.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In Settings you can export your data or delete your account, and you can correct your profile and records at any time. Send other requests for access, correction or restriction to our privacy officer, through Contact us or the address below.',
          'Nobody under 14 can sign up, and the sign-in record of a refused user is deleted.',
        ],
      },
    ],
  },
  community: {
    title: 'Community rules',
    summary:
      'Show the respect that you show in the ring. People here range from 14-year-old beginners to head coaches.',
    sections: [
      {
        heading: 'Do not attack people',
        paragraphs: [
          'Criticise technique as much as you like. Slurs, hate, ridicule, threats and repeated unwanted contact are not allowed.',
        ],
      },
      {
        heading: 'Safety first',
        paragraphs: [
          'Do not arrange fights outside a gym, or recommend banned drugs, diuretics or dangerous weight cuts. Spar in a gym, with a coach present.',
        ],
      },
      {
        heading: 'No sexual content',
        paragraphs: [
          'Sexual content and sexual harassment are banned. Anything aimed at a minor leads to suspension and a report to the police.',
        ],
      },
      {
        heading: 'Respect privacy',
        paragraphs: [
          'Do not post anyone’s real name, contact details, photo or sparring video without consent. Do not impersonate others or invent a record.',
        ],
      },
      {
        heading: 'No spam',
        paragraphs: [
          'Gambling, loan and investment advertising is banned, as is posting the same thing repeatedly. Slurs and obvious spam are caught before posting.',
        ],
      },
      {
        heading: 'Reports and blocks',
        paragraphs: [
          'You can report a post, comment, member or message, and we review it within 24 hours. A post that 3 different members report is hidden until then.',
          'A block hides you from each other and stops follows, messages and mentions. To appeal a decision, use Contact us in Settings.',
        ],
      },
    ],
  },
  childSafety: {
    title: 'Child safety standards',
    summary: 'OneTwo has zero tolerance for child sexual abuse and exploitation in any form.',
    sections: [
      {
        heading: 'What is banned',
        paragraphs: [
          'Child sexual abuse material, sexualising a minor, grooming, asking a minor for sexual images or a private meeting, and sextortion.',
        ],
      },
      {
        heading: 'Built-in protections',
        paragraphs: [
          'Nobody under 14 can sign up. Members who may be under 19 start with new messages limited to people they follow and the coaches of their gym.',
          'Birth years are never shown, device positions never reach the server, and photos lose their location data. Coaches are verified by an operator.',
        ],
      },
      {
        heading: 'How to report',
        paragraphs: [
          'Choose Report in the menu of a post, comment, profile or message, then “Endangers a minor”. Anyone, member or not, can write to our child safety contact at the address below.',
        ],
      },
      {
        heading: 'What we do',
        paragraphs: [
          'We review reports within 24 hours. When we confirm a violation, we remove the content, suspend the account and report it to the authorities as the law requires.',
        ],
      },
      {
        heading: 'If you need help',
        paragraphs: [
          'In Korea, call 112 in an emergency, or the youth helpline on 1388. Both answer at all hours.',
        ],
      },
    ],
  },
  accountDeletion: {
    title: 'Deleting your account',
    summary:
      'You can delete your OneTwo account and its data at any time. Deletion cannot be undone.',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Open Settings from the My tab and choose Delete account. Before that, Export my data gives you a copy of your records.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Email the address below with your nickname, your sign-in provider and whether your posts and comments should be deleted too. We confirm that the account is yours and delete it within 10 days.',
        ],
      },
      {
        heading: 'What is deleted',
        paragraphs: [
          'Your profile, nickname, sign-in link, training log, routines, results, album, every photo that you uploaded, whole conversations, follows, likes, votes, blocks, gym memberships, notifications and contact requests.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          'The text of your posts and comments stays without an author, unless you choose to delete it too. What other members wrote stays, as do names on an organiser’s published bout sheet.',
          'A report under review, and its copy of the content, is kept only until the review ends.',
        ],
      },
    ],
  },
};
