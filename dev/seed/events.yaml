- title: Members’ gathering at the Orangery
  description: Meet the growers, taste the latest harvest and bring a friend along.
  location: The Orangery, Prague
  start: {dayOffset: 4, hour: 14}
  end: {dayOffset: 4, hour: 18}
  publicationDayOffset: -24
  links:
    - label: Register
      path: /events/members-gathering
    - label: Guest ticket
      path: /events/members-gathering-guest-ticket

- title: 'First steps: an evening for new members'
  description: A friendly tour of the range, the Office and Studio, with time for questions.
  location: null
  start: {dayOffset: 9, hour: 19}
  end: {dayOffset: 9, hour: 20}
  publicationDayOffset: -12
  links:
    - label: Register
      path: /events/first-steps

- title: A weekend with the growers
  description: Walk the linden valley, see the drying barn and stay for supper at the farm. Beds and meals are included.
  location: The Horák farm, White Carpathians
  start: {dayOffset: 30, hour: 10}
  end: {dayOffset: 31, hour: 16}
  publicationDayOffset: -10
  links:
    - label: Register
      path: /events/growers-weekend

- title: Tea tasting with the blenders
  description: Six pots, three harvests side by side, and the people who decide what goes into the tin.
  location: Tilia blending room, Brno
  start: {dayOffset: -6, hour: 17}
  end: {dayOffset: -6, hour: 19}
  publicationDayOffset: -34
  links:
    - label: Register
      path: /events/tea-tasting
