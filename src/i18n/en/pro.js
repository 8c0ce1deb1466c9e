// English: the free limit, the paywall and Pro’s status.
export default {
  pro: {
    title: 'Qalamdan Pro',
    tag: 'Pro',
    get: 'Get Pro',
    free: 'You are on the free plan: up to {{most}} active students.',
    until: 'Pro until {{date}}',
    forLife: 'Pro for life',
    checked: 'Last checked with the store on {{date}}',
    welcome: 'Pro is active. Thank you!',
    plans: 'Plans',
    purchase: 'Purchase',
    waiting: 'Waiting for the store',
    restore: 'Restore purchases',
    why: {
      students: 'The free plan holds {{most}} active students. Get Pro to add more.',
      ads: 'Pro removes the ads.',
      bulkReminders: 'Bulk reminders come with Pro.',
      resultCards: 'Result card PDFs come with Pro.',
      reports: 'Monthly reports come with Pro.',
    },
    gives: {
      students: 'Unlimited students',
      ads: 'No ads',
      bulkReminders: 'Bulk reminders, one parent after another',
      resultCards: 'Result card PDFs',
      reports: 'Monthly reports',
    },
    products: {
      monthly: 'Monthly',
      yearly: 'Yearly',
      lifetime: 'Lifetime',
    },
    terms: {
      monthly: 'Renews until you cancel',
      yearly: 'Renews until you cancel',
      lifetime: 'Pay once',
    },
    errors: {
      unavailable: 'Purchases are not available in this version of the app.',
      unreachable: 'The store is not answering. Nothing has changed; try again in a moment.',
      offline: 'There is no internet. Nothing has changed; connect and try again.',
      refused: 'The store refused the purchase. Nothing has changed; check your payment method.',
      nothingFound: 'The store has no active purchase for this account.',
    },
  },
  refused: {
    freeLimit: 'The free plan holds {{most}} active students. Get Pro, or mark someone as left.',
  },
};
