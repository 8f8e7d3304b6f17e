/** The first element of every query key. A write names the topics it changes, and all their queries reload. */
export type Topic
  = | 'library'
    | 'catalogue'
    | 'activePlan'
    | 'userPlans'
    | 'favourites'
    | 'logs'
    | 'body'
    | 'trainingSettings'
