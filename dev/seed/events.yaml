- start: {dayOffset: 4, hour: 14}
  end: {dayOffset: 4, hour: 18}
  publicationDayOffset: -24
  linkPaths: [/events/members-gathering, /events/members-gathering-guest-ticket]
  versions:
    - lang: en
      title: Members’ gathering at the Orangery
      description: Meet the growers, taste the latest harvest and bring a friend along.
      location: The Orangery, Prague
      linkLabel1: Register
      linkLabel2: Guest ticket
    - lang: de
      title: Mitgliedertreffen in der Orangerie
      description: Lernen Sie unsere Erzeuger kennen, kosten Sie die neue Ernte und bringen Sie gern jemanden mit.
      location: Orangerie, Prag
      linkLabel1: Anmelden
      linkLabel2: Gästekarte
    - lang: fr
      title: Rencontre des membres à l’Orangerie
      description: Rencontrez les producteurs, goûtez la dernière récolte et venez avec un proche.
      location: L’Orangerie, Prague
      linkLabel1: S’inscrire
      linkLabel2: Billet invité
    - lang: cs
      title: Setkání členů v Oranžerii
      description: Poznejte pěstitele, ochutnejte novou sklizeň a vezměte s sebou někoho blízkého.
      location: Oranžerie, Praha
      linkLabel1: Registrovat se
      linkLabel2: Vstupenka pro hosta

- start: {dayOffset: 9, hour: 19}
  end: {dayOffset: 9, hour: 20}
  publicationDayOffset: -12
  linkPaths: [/events/first-steps]
  versions:
    - lang: en
      title: 'First steps: an evening for new members'
      description: A friendly tour of the range, the Office and Studio, with time for questions.
      linkLabel1: Register
    - lang: de
      title: 'Erste Schritte: ein Abend für neue Mitglieder'
      description: Ein entspannter Rundgang durch Sortiment, Office und Studio, mit Zeit für Ihre Fragen.
      linkLabel1: Anmelden
    - lang: fr
      title: 'Premiers pas : une soirée pour les nouveaux membres'
      description: Un tour convivial de la gamme, de l’Office et du Studio, avec du temps pour vos questions.
      linkLabel1: S’inscrire
    - lang: cs
      title: 'První kroky: večer pro nové členy'
      description: Přátelská prohlídka sortimentu, Office a Studia s časem na vaše dotazy.
      linkLabel1: Registrovat se

- start: {dayOffset: 30, hour: 10}
  end: {dayOffset: 31, hour: 16}
  publicationDayOffset: -10
  linkPaths: [/events/growers-weekend]
  versions:
    - lang: en
      title: A weekend with the growers
      description: Walk the linden valley, see the drying barn and stay for supper at the farm. Beds and meals are included.
      location: The Horák farm, White Carpathians
      linkLabel1: Register
    - lang: de
      title: Ein Wochenende bei den Erzeugern
      description: Wandern Sie durch das Lindental, besuchen Sie die Trockenscheune und bleiben Sie zum Abendessen auf dem Hof. Übernachtung und Mahlzeiten sind inbegriffen.
      location: Hof der Familie Horák, Weiße Karpaten
      linkLabel1: Anmelden
    - lang: fr
      title: Un week-end chez les producteurs
      description: Parcourez la vallée des tilleuls, visitez le séchoir et restez dîner à la ferme. L’hébergement et les repas sont compris.
      location: Ferme Horák, Carpates blanches
      linkLabel1: S’inscrire
    - lang: cs
      title: Víkend u pěstitelů
      description: Projděte se lipovým údolím, prohlédněte si sušárnu a zůstaňte na statku na večeři. Nocleh i jídlo jsou v ceně.
      location: Statek Horákových, Bílé Karpaty
      linkLabel1: Registrovat se

- start: {dayOffset: -6, hour: 17}
  end: {dayOffset: -6, hour: 19}
  publicationDayOffset: -34
  linkPaths: [/events/tea-tasting]
  versions:
    - lang: en
      title: Tea tasting with the blenders
      description: Six pots, three harvests side by side, and the people who decide what goes into the tin.
      location: Tilia blending room, Brno
      linkLabel1: Register
    - lang: de
      title: Teeverkostung mit unseren Teemeistern
      description: Sechs Kannen, drei Ernten im Vergleich und die Menschen, die entscheiden, was in die Dose kommt.
      location: Tilia-Mischraum, Brünn
      linkLabel1: Anmelden
    - lang: fr
      title: Dégustation avec nos assembleurs
      description: Six théières, trois récoltes côte à côte, et celles et ceux qui décident de ce qui entre dans la boîte.
      location: Atelier d’assemblage Tilia, Brno
      linkLabel1: S’inscrire
    - lang: cs
      title: Ochutnávka čajů s tvůrci našich směsí
      description: Šest konvic, tři sklizně vedle sebe a lidé, kteří rozhodují, co přijde do dózy.
      location: Míchárna Tilia, Brno
      linkLabel1: Registrovat se
