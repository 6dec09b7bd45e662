- slug: hosting-a-tasting
  cover: scene-garden-picnic.jpg
  publicationDayOffset: null

- slug: reading-circle
  cover: scene-evening-lamp.jpg
  publicationDayOffset: 6

- slug: linden-harvest
  cover: cover-linden-bloom.jpg
  publicationDayOffset: -1

- slug: pot-of-tea
  cover: cover-tea-table.jpg
  publicationDayOffset: -8

- slug: glass-bottles
  cover: cover-amber-bottles.jpg
  publicationDayOffset: -15

- slug: sunrise-walk
  cover: cover-misty-hills.jpg
  publicationDayOffset: -22

- slug: citrus-coolers
  cover: cover-citrus-plate.jpg
  publicationDayOffset: -29

- slug: lavender-family
  cover: cover-lavender-field.jpg
  publicationDayOffset: -36

- slug: lake-weekend
  cover: cover-moon-lake.jpg
  publicationDayOffset: -43

- slug: pressing-leaves
  cover: cover-herbarium.jpg
  publicationDayOffset: -50
