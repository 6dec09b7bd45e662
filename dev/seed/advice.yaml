- publicationDayOffset: -4
  versions:
    - lang: en
      question: How should I store loose tea?
      answer: Keep it in its tin with the lid closed, away from the stove and out of the sun. Use a dry spoon, and give coffee and spices a shelf of their own.
    - lang: de
      question: Wie bewahre ich losen Tee am besten auf?
      answer: Lassen Sie ihn in der gut verschlossenen Dose, fern vom Herd und vor Sonne geschützt. Nehmen Sie einen trockenen Löffel und geben Sie Kaffee und Gewürzen ein eigenes Fach.
    - lang: fr
      question: Comment conserver le thé en vrac ?
      answer: Gardez-le dans sa boîte bien fermée, loin de la cuisinière et à l’abri du soleil. Servez-vous d’une cuillère sèche, et réservez une autre étagère au café et aux épices.
    - lang: cs
      question: Jak mám skladovat sypaný čaj?
      answer: Nechte ho v dobře zavřené dóze, dál od sporáku a mimo slunce. Nabírejte ho suchou lžičkou a kávě i koření vyhraďte jinou poličku.

- publicationDayOffset: -11
  versions:
    - lang: en
      question: Can I refill the glass bottles?
      answer: |-
        Yes. There are refills for Linden Drops, Body Wash, Day Cream and Room Mist.

        Wash the empty bottle or jar in warm, soapy water, rinse it and let it dry overnight. Refill it only with the product named on its label, and keep the wooden lid out of the dishwasher.
    - lang: de
      question: Kann ich die Glasflaschen nachfüllen?
      answer: |-
        Ja. Für Linden Drops, Body Wash, Day Cream und Room Mist gibt es Nachfüllbeutel.

        Waschen Sie die leere Flasche oder den Tiegel mit warmem Spülwasser aus, spülen Sie klar nach und lassen Sie alles über Nacht trocknen. Füllen Sie nur das Produkt ein, das auf dem Etikett steht. Der Holzdeckel gehört nicht in die Spülmaschine.
    - lang: fr
      question: Les flacons en verre sont-ils rechargeables ?
      answer: |-
        Oui. Il existe des recharges pour Linden Drops, Body Wash, Day Cream et Room Mist.

        Lavez le flacon ou le pot vide à l’eau tiède savonneuse, rincez-le et laissez-le sécher une nuit. N’y versez que le produit indiqué sur l’étiquette, et ne mettez pas le couvercle en bois au lave-vaisselle.
    - lang: cs
      question: Dají se skleněné lahvičky znovu naplnit?
      answer: |-
        Ano. Náhradní náplně máme pro Linden Drops, Body Wash, Day Cream a Room Mist.

        Prázdnou lahvičku nebo kelímek umyjte teplou vodou se saponátem, opláchněte a nechte přes noc vyschnout. Doplňujte jen výrobek uvedený na etiketě a dřevěné víčko nedávejte do myčky.

- publicationDayOffset: -18
  versions:
    - lang: en
      question: How do I move my next Autoship delivery?
      answer: Open the Office tab, sign in and choose Autoship. You can pick a new date until two days before the parcel is packed. Later deliveries keep their usual schedule.
    - lang: de
      question: Wie verschiebe ich meine nächste Autoship-Lieferung?
      answer: Öffnen Sie den Tab Office, melden Sie sich an und wählen Sie Autoship. Bis zwei Tage vor dem Packen des Pakets können Sie einen neuen Termin festlegen. Die folgenden Lieferungen kommen im gewohnten Rhythmus.
    - lang: fr
      question: Comment décaler ma prochaine livraison Autoship ?
      answer: Ouvrez l’onglet Office, connectez-vous et choisissez Autoship. Vous pouvez changer la date jusqu’à deux jours avant la préparation du colis. Les livraisons suivantes gardent leur rythme habituel.
    - lang: cs
      question: Jak přesunu příští zásilku Autoship?
      answer: Otevřete kartu Office, přihlaste se a zvolte Autoship. Nový termín si můžete vybrat nejpozději dva dny před zabalením balíčku. Další zásilky přijdou v obvyklých termínech.

- publicationDayOffset: -25
  versions:
    - lang: en
      question: Why has my honey set firm?
      answer: |-
        Most honey crystallizes in time, and it does so sooner in a cool kitchen. Nothing is wrong with it, and many of us prefer it that way on bread.

        To make it runny again, loosen the lid and stand the jar in water at about 40 °C. Stir now and then, and replace the water as it cools.
    - lang: de
      question: Warum ist mein Honig fest geworden?
      answer: |-
        Fast jeder Honig kristallisiert mit der Zeit, in einer kühlen Küche etwas früher. Das ist kein Mangel, und auf dem Brot mögen ihn viele von uns so am liebsten.

        Soll er wieder flüssig werden, lockern Sie den Deckel und stellen Sie das Glas in etwa 40 °C warmes Wasser. Rühren Sie ab und zu um und wechseln Sie das Wasser, wenn es abkühlt.
    - lang: fr
      question: Pourquoi mon miel a-t-il durci ?
      answer: |-
        Presque tous les miels cristallisent avec le temps, et plus vite dans une cuisine fraîche. Ce n’est pas un défaut, et nous sommes nombreux à le préférer ainsi sur une tartine.

        Pour le liquéfier, desserrez le couvercle et placez le pot dans une eau à 40 °C environ. Remuez de temps en temps et changez l’eau quand elle refroidit.
    - lang: cs
      question: Proč mi med ztuhl?
      answer: |-
        Téměř každý med časem zkrystalizuje, v chladné kuchyni o něco dřív. Není to vada a mnozí z nás ho tak mají na chlebu nejraději.

        Chcete-li ho zase tekutý, povolte víčko a postavte sklenici do vody teplé asi 40 °C. Občas ho zamíchejte a vychladlou vodu vyměňte.

- publicationDayOffset: -32
  versions:
    - lang: en
      question: Where is the linden grown?
      answer: In one valley of the White Carpathians, in the east of Czechia. The Horák family looks after 240 small-leaved lindens there, far from busy roads. The number under your tin gives the year and the day of picking.
    - lang: de
      question: Wo wachsen die Linden?
      answer: In einem einzigen Tal der Weißen Karpaten im Osten Tschechiens. Familie Horák pflegt dort 240 Winterlinden, weitab von viel befahrenen Straßen. Die Nummer auf dem Boden Ihrer Dose nennt Jahr und Tag der Ernte.
    - lang: fr
      question: Où poussent vos tilleuls ?
      answer: Dans une seule vallée des Carpates blanches, dans l’est de la Tchéquie. La famille Horák y veille sur 240 tilleuls à petites feuilles, loin des grandes routes. Le numéro inscrit sous votre boîte indique l’année et le jour de la cueillette.
    - lang: cs
      question: Kde rostou vaše lípy?
      answer: V jediném údolí Bílých Karpat. Horákovi se tam starají o 240 lip srdčitých, daleko od rušných silnic. Číslo na dně dózy udává rok a den sběru.

- publicationDayOffset: -39
  versions:
    - lang: en
      question: Why does my Green Blend taste bitter?
      answer: The water is probably too hot. Let it cool to about 75 °C, and use no more than one level teaspoon per cup. Stir the powder to a smooth paste with a splash of cold water first, then add the hot water and whisk.
    - lang: de
      question: Warum schmeckt mein Green Blend bitter?
      answer: Vermutlich ist das Wasser zu heiß. Lassen Sie es auf etwa 75 °C abkühlen und nehmen Sie höchstens einen gestrichenen Teelöffel pro Tasse. Rühren Sie das Pulver zuerst mit einem Schuss kaltem Wasser glatt, gießen Sie dann auf und schlagen Sie den Tee schaumig.
    - lang: fr
      question: Pourquoi mon Green Blend est-il amer ?
      answer: L’eau est sans doute trop chaude. Laissez-la redescendre à 75 °C environ et ne dépassez pas une cuillère à café rase par tasse. Délayez d’abord la poudre dans un filet d’eau froide, puis ajoutez l’eau chaude et fouettez.
    - lang: cs
      question: Proč je můj Green Blend hořký?
      answer: Nejspíš ho zaléváte příliš horkou vodou. Nechte ji zchladnout asi na 75 °C a na šálek dejte nanejvýš jednu zarovnanou lžičku. Prášek nejdřív rozmíchejte dohladka s troškou studené vody, pak přilijte horkou a našlehejte.
