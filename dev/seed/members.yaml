- memberId: TL48201
  displayName: Clara Novak
  verifiedSubdomain: clara
  photo: portrait-clara.jpg

- memberId: TL73055
  displayName: Daniel Berger
  verifiedSubdomain: null
  photo: portrait-daniel.jpg
