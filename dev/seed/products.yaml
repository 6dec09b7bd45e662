- slug: linden-drops
  name: Linden Drops
  image: product-linden-drops.png
  price: 24
  description: Linden blossom extract in a 50 ml amber bottle with a glass dropper. A few drops give tea or sparkling water a soft, honeyed taste.

- slug: evening-tea
  name: Evening Tea
  image: product-evening-tea.png
  price: 12
  description: Whole linden blossom, picked by hand and dried in the shade, with a little lemon balm. The 80 g tin makes about twenty pots.

- slug: hand-balm
  name: Hand Balm
  image: product-hand-balm.png
  price: 11
  description: A rich beeswax balm with the scent of ripe quince. The 75 ml tube fits a coat pocket, and a pea-sized amount covers both hands.

- slug: day-cream
  name: Day Cream
  image: product-day-cream.png
  price: 29
  description: A light face cream with linden blossom and oat. It comes in a refillable 60 ml glass jar with a beechwood lid.

- slug: body-wash
  name: Body Wash
  image: product-body-wash.png
  price: 18
  description: A clear gel with a soft lather and the dry scent of cedar. The 300 ml green glass bottle and its pump are made to be refilled.

- slug: green-blend
  name: Green Blend
  image: product-green-blend.png
  price: 32
  description: Stone-ground matcha and garden mint in a resealable 250 g pouch. Whisk it with hot water, or shake it with cold milk and ice.

- slug: linden-honey
  name: Linden Honey
  image: product-linden-honey.png
  price: 14
  description: Golden honey with a cool, minty finish, from the hives under our linden trees. Each 340 g jar comes from a single harvest.

- slug: room-mist
  name: Room Mist
  image: product-room-mist.png
  price: 22
  description: Moravian lavender, distilled on the day it is cut, in a refillable 100 ml glass bottle. Two sprays are enough for a room or a set of fresh sheets.
