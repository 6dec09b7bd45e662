- publicationDayOffset: -2
  originalLang: de
  author: {name: Heike Brandt, contact: heike.brandt@example.com}
  products: [evening-tea, linden-drops]
  photos: [scene-morning-window.jpg, scene-evening-lamp.jpg]
  texts:
    de: Eine Tasse am Fenster, bevor das Haus aufwacht. Sie schmeckt wie der Garten meiner Großmutter. Sonntags kommt jetzt meine Schwester dazu.
    en: One cup by the window before the house wakes up. It tastes like my grandmother’s garden. On Sundays my sister now joins me.
    fr: Une tasse à la fenêtre, avant que la maison ne s’éveille. Elle a le goût du jardin de ma grand-mère. Le dimanche, ma sœur se joint désormais à moi.
    cs: Jeden šálek u okna, než se dům probudí. Chutná jako babiččina zahrada. V neděli se teď ke mně přidává sestra.

- publicationDayOffset: -6
  originalLang: en
  author: {name: Olivia Hart, contact: olivia.hart@example.com}
  products: [day-cream, body-wash]
  photos: [scene-bathroom-shelf.jpg]
  texts:
    en: A soft scent, a light feel, and the jar is far too pretty to hide in a cupboard.
    de: Ein zarter Duft, ein leichtes Gefühl, und der Tiegel ist viel zu hübsch, um ihn im Schrank zu verstecken.
    fr: Un parfum doux, une texture légère, et un pot bien trop joli pour finir dans un placard.
    cs: Jemná vůně, lehká textura a kelímek tak hezký, že je škoda schovávat ho do skříňky.

- publicationDayOffset: -9
  originalLang: fr
  author: {name: Camille Roux, contact: camille.roux@example.com}
  products: [room-mist]
  photos: [cover-lavender-field.jpg]
  texts:
    fr: J’ai grandi dans la Drôme, alors je suis difficile en matière de lavande. Celle-ci sent le champ, pas la lessive. Deux pulvérisations sur les rideaux, et j’ai de nouveau huit ans, assise à l’arrière du tracteur de mon oncle.
    en: I grew up in the Drôme, so I am fussy about lavender. This one smells of the field, not of laundry powder. Two sprays on the curtains and I am eight again, sitting on the back of my uncle’s tractor.
    de: Ich bin in der Drôme aufgewachsen und bei Lavendel entsprechend wählerisch. Dieser riecht nach Feld, nicht nach Waschpulver. Zwei Sprühstöße auf die Vorhänge, und ich bin wieder acht und sitze hinten auf dem Traktor meines Onkels.
    cs: Vyrostla jsem v kraji Drôme, takže jsem na levanduli náročná. Tahle voní polem, ne pracím práškem. Dvakrát stříknu na závěsy a je mi zase osm a sedím vzadu na strýcově traktoru.

- publicationDayOffset: -13
  originalLang: cs
  author: {name: Jana Malá, contact: jana.mala@example.com}
  products: [linden-honey]
  photos: []
  texts:
    cs: Táta čtyřicet let včelařil a cizí med zásadně nechválí. Tenhle ochutnal, dlouho mlčel a pak se zeptal, kde přesně ty úly stojí. Sklenici si odvezl domů.
    en: My father kept bees for forty years and never praises anyone else’s honey. He tasted this one, said nothing for a long time, then asked where exactly the hives stand. He took the jar home.
    de: Mein Vater war vierzig Jahre lang Imker und lobt fremden Honig grundsätzlich nicht. Diesen hat er probiert, lange geschwiegen und dann gefragt, wo genau die Bienenstöcke stehen. Das Glas hat er mitgenommen.
    fr: Mon père a eu des ruches pendant quarante ans et ne dit jamais de bien du miel des autres. Il a goûté celui-ci, s’est tu un long moment, puis a demandé où se trouvait exactement le rucher. Il est reparti avec le pot.

- publicationDayOffset: -17
  originalLang: en
  author: {name: Clara Novak, contact: clara.novak@example.com}
  products: [evening-tea, linden-honey, green-blend]
  photos: [scene-garden-picnic.jpg, cover-tea-table.jpg, cover-citrus-plate.jpg]
  texts:
    en: |-
      I had lived on our street for six years and knew the neighbors mostly by their cars. So I put a card through eight doors, spread a checked cloth in the garden and borrowed a second teapot. I expected three people. Eleven came.

      The Green Blend divided opinion, the honey did not, and the man from number nine turned out to draw leaves beautifully. We now meet once a month, and I still have not returned the teapot.
    de: |-
      Ich wohnte seit sechs Jahren in unserer Straße und erkannte die Nachbarn vor allem an ihren Autos. Also warf ich acht Karten ein, breitete im Garten ein kariertes Tuch aus und lieh mir eine zweite Teekanne. Mit drei Leuten hatte ich gerechnet. Es kamen elf.

      Beim Green Blend gingen die Meinungen auseinander, beim Honig nicht, und der Herr aus Nummer neun kann, wie sich zeigte, wunderbar Blätter zeichnen. Inzwischen treffen wir uns jeden Monat, und die Kanne habe ich noch immer nicht zurückgegeben.
    fr: |-
      J’habitais la rue depuis six ans et je reconnaissais surtout mes voisins à leur voiture. J’ai donc glissé une carte dans huit boîtes aux lettres, étendu une nappe à carreaux dans le jardin et emprunté une seconde théière. J’attendais trois personnes. Il en est venu onze.

      Le Green Blend a fait débat, le miel a fait l’unanimité, et nous avons découvert que le monsieur du numéro neuf dessinait les feuilles à merveille. Nous nous retrouvons maintenant chaque mois, et je n’ai toujours pas rendu la théière.
    cs: |-
      Bydlela jsem v naší ulici šest let a sousedy znala hlavně podle aut. Tak jsem hodila pozvánku do osmi schránek, rozprostřela na zahradě kostkovaný ubrus a půjčila si druhou konvici. Čekala jsem tři lidi. Přišlo jich jedenáct.

      Na Green Blend se názory různily, na med ne, a pán z čísla devět, jak se ukázalo, nádherně kreslí listy. Teď se scházíme každý měsíc a tu konvici jsem pořád nevrátila.

- publicationDayOffset: -21
  originalLang: pl
  author: {name: Ewa Lis, contact: ewa.lis@example.com}
  products: [hand-balm]
  photos: []
  texts:
    pl: Pracuję w kwiaciarni i trzymam tubkę przy kasie. Wokół stoi dwieście róż, a klienci pytają, co tak pięknie pachnie pigwą.
    en: I work in a flower shop and keep the tube by the register. There are two hundred roses all around, and customers ask where that lovely smell of quince is coming from.
    de: Ich arbeite in einem Blumenladen und habe die Tube neben der Kasse liegen. Ringsum stehen zweihundert Rosen, und die Kundschaft fragt, was hier so schön nach Quitte duftet.
    fr: Je travaille chez un fleuriste et je garde le tube près de la caisse. Il y a deux cents roses tout autour, et les clients demandent ce qui sent si bon le coing.
    cs: Pracuju v květinářství a tubu mám u pokladny. Kolem stojí dvě stě růží, a zákazníci se ptají, co tu tak krásně voní po kdoulích.

- publicationDayOffset: -26
  originalLang: de
  author: {name: Jonas Keller, contact: jonas.keller@example.com}
  products: []
  photos: [cover-misty-hills.jpg]
  texts:
    de: Ich bin allein zur Wanderung gekommen und wäre auf dem Parkplatz fast wieder umgekehrt. Dann hat mir jemand eine Stirnlampe geliehen. Oben hatte ich drei neue Telefonnummern und eine Mitfahrgelegenheit nach Hause.
    en: I came to the walk alone and nearly turned back in the parking lot. Then someone lent me a headlamp. By the top I had three new phone numbers and a ride home.
    fr: Je suis venue seule à la randonnée et j’ai failli faire demi-tour sur le parking. Puis quelqu’un m’a prêté une lampe frontale. Au sommet, j’avais trois nouveaux numéros de téléphone et une place en voiture pour le retour.
    cs: Na výšlap jsem přišla sama a na parkovišti jsem to málem otočila. Pak mi někdo půjčil čelovku. Nahoře už jsem měla tři nová telefonní čísla a odvoz domů.

- publicationDayOffset: -31
  originalLang: fr
  author: {name: Luc Martin, contact: luc.martin@example.com}
  products: [green-blend]
  photos: []
  texts:
    fr: Du lait froid, des glaçons, un pot à confiture bien secoué. Mon petit luxe de quinze heures.
    en: Cold milk, ice and a jam jar, shaken hard. My small three o’clock luxury.
    de: Kalte Milch, Eiswürfel, ein Marmeladenglas, kräftig geschüttelt. Mein kleiner Luxus um drei.
    cs: Studené mléko, led a pořádně protřepat ve sklenici od džemu. Můj malý luxus ve tři odpoledne.

- publicationDayOffset: -37
  originalLang: cs
  author: {name: Petr Sýkora, contact: petr.sykora@example.com}
  products: [body-wash, day-cream, linden-drops]
  photos: [cover-amber-bottles.jpg, scene-bathroom-shelf.jpg]
  texts:
    cs: Přihlásila jsem se ke zkoušení náplní a čekala, že mě vymývání po měsíci omrzí. Zabere to ale dvě minuty a zelenou lahev plním už počtvrté. Jediná výtka je, že si cedr oblíbil i manžel, takže ubývá dvakrát rychleji.
    en: I signed up for the refill trial expecting to tire of the rinsing within a month. It takes two minutes, and I am filling the green bottle for the fourth time. My one complaint is that my husband has taken to the cedar too, so it goes twice as fast.
    de: Ich habe mich zum Nachfülltest gemeldet und dachte, das Ausspülen wäre ich nach einem Monat leid. Es dauert aber nur zwei Minuten, und die grüne Flasche fülle ich schon zum vierten Mal. Mein einziger Einwand ist, dass auch mein Mann die Zeder für sich entdeckt hat und die Flasche nun doppelt so schnell leer ist.
    fr: Je me suis inscrite à l’essai des recharges en pensant me lasser du rinçage au bout d’un mois. Cela prend deux minutes, et je remplis le flacon vert pour la quatrième fois. Mon seul regret, c’est que mon mari a lui aussi adopté le cèdre et que le niveau baisse deux fois plus vite.

- publicationDayOffset: -42
  originalLang: it
  author: {name: Giulia Conti, contact: giulia.conti@example.com}
  products: [linden-drops, linden-honey]
  photos: [cover-citrus-plate.jpg]
  texts:
    it: Acqua frizzante, una fetta di pompelmo, un filo di miele e cinque gocce di tiglio. L’avevo preparato per chi doveva guidare, ma alla fine lo volevano tutti.
    en: Sparkling water, a slice of grapefruit, a little honey and five drops of linden. I made it for whoever had to drive, but in the end everyone wanted one.
    de: Sprudelwasser, eine Scheibe Grapefruit, etwas Honig und fünf Tropfen Linde. Gedacht war es für die, die noch fahren mussten, aber am Ende wollten es alle.
    fr: De l’eau pétillante, une tranche de pamplemousse, un filet de miel et cinq gouttes de tilleul. Je l’avais préparé pour ceux qui conduisaient, mais à la fin tout le monde en voulait.
    cs: Perlivá voda, plátek grapefruitu, trocha medu a pět lipových kapek. Chystal jsem to pro ty, kdo řídili, ale nakonec to chtěli všichni.

- publicationDayOffset: -46
  originalLang: en
  author: {name: Daniel Reed, contact: daniel.reed@example.com}
  products: [evening-tea]
  photos: [cover-moon-lake.jpg]
  texts:
    en: I rowed out after supper with a lantern and a flask, meaning to be ten minutes. I came back only when the tea ran out. A friend took this picture from the shore.
    de: Nach dem Abendessen bin ich mit Laterne und Thermoskanne hinausgerudert, nur für zehn Minuten. Zurück kam ich erst, als der Tee alle war. Das Bild hat eine Freundin vom Ufer aus gemacht.
    fr: Après le dîner, je suis parti à la rame avec une lanterne et un thermos, pour dix minutes. Je ne suis rentré qu’une fois l’infusion terminée. Une amie a pris cette photo depuis la rive.
    cs: Po večeři jsem vyjel na loďce s lucernou a termoskou, jen na deset minut. Vrátil jsem se, až když došel čaj. Fotku pořídila kamarádka ze břehu.

- publicationDayOffset: -54
  originalLang: cs
  author: {name: Alena Veselá, contact: alena.vesela@example.com}
  products: [room-mist, hand-balm]
  photos: []
  texts:
    cs: Máme penzion se čtyřmi pokoji. Před příjezdem hostů provoním povlečení levandulí a k umyvadlu položím balzám. V návštěvní knize se teď o vůni píše častěji než o mých koláčích, což nesu statečně.
    en: We run a guesthouse with four rooms. Before guests arrive I mist the linen with lavender and leave the balm by the basin. The visitors’ book now mentions the scent more often than my cakes, which I am bearing bravely.
    de: Wir führen eine Pension mit vier Zimmern. Bevor Gäste kommen, sprühe ich Lavendel auf die Bettwäsche und lege den Balsam ans Waschbecken. Im Gästebuch steht jetzt öfter etwas über den Duft als über meine Kuchen. Ich trage es mit Fassung.
    fr: Nous tenons une maison d’hôtes de quatre chambres. Avant chaque arrivée, je parfume les draps à la lavande et je pose le baume près du lavabo. Le livre d’or parle désormais plus souvent du parfum que de mes gâteaux, ce que je supporte avec courage.
