export default {
  contact: {
    title: 'Kontakt',
    body: '„Meie“ on saidi {{host}} haldaja. Saada küsimused, taotlused ja kaebused aadressile:'
  },
  privacy: {
    title: 'Privaatsus',
    summary: 'Ei reklaame ega jälgimist. Albumi salvestisi saavad kuulata ainult selle liikmed.',
    sections: {
      storedData: {
        title: 'Mida me talletame',
        body: `Sinu konto: e-posti aadress, nimi, foto, keel ja seaded. Kui logid sisse Apple’i või
          Google’iga, siis ka nende antud tunnus ning Apple’i puhul tõend, millega saame selle
          ühenduse lõpetada.

          Sinu looming: albumid, kaanepildid, lood, kommentaarid ja võtted; iga võte nii algsel
          kujul kui ka voogesituse koopiana, koos kuupäeva ja sinu ajavööndiga. Samuti see,
          milliseid võtteid oled avanud ja mida igas albumis viimati kuulasid.

          Sinu pakett: poe ostutunnused ja kohad. Makseandmeid me ei näe.

          Sinu seadmed: seansid ja teavituste lubamisel nende saatmise tunnus. Meie logidesse jääb
          iga päringu aeg ja IP-aadress.

          Kasutame seda kõike ainult Takesheeti pakkumiseks ja kaitsmiseks ega müü sellest midagi.`
      },
      audience: {
        title: 'Kes seda näeb',
        body: `Albumi liikmed näevad selle võtteid ja kommentaare ning üksteise nimesid ja fotosid,
          kuid mitte e-posti aadresse. Nad saavad albumi heli eksportida. Samuti näevad nad, millist
          võtet sa seal viimati kuulasid, kui sa seda seadetes välja ei lülita.

          Igaüks, kellel on kutselink, näeb {{inviteHours}} tunni jooksul albumi pealkirja,
          kaanepilti, koguarve ja liikmete nimesid ning saab albumiga liituda. Iga liige saab lingid
          varem tühistada.

          Õpetaja, kellelt said koha, näeb sinu nime ja fotot ning teie ühiste albumite võtteid.

          Salvestised ei ole otspunktkrüpteeritud, seega on meil neile tehniline ligipääs. Kui
          teatad albumist, saame sinu teate koos sinu nime ja e-posti aadressiga.`
      },
      otherCompanies: {
        title: 'Teised ettevõtted',
        body: `Meie e-posti teenusepakkuja toimetab kohale sisselogimiskirjad ja teated. Apple ja
          Google korraldavad oma sisselogimist ja oste ning edastavad teavitusi, milles võib olla
          nimesid, pealkirju ja kommentaari algus. Ostuga jõuab poodi sinu konto tunnus.

          Rakenduses pole analüütika- ega reklaamikoodi ja need lehed ei kasuta küpsiseid.`
      },
      device: {
        title: 'Sinu telefonis',
        body: `Mikrofoni kasutatakse ainult salvestamise ajal ja midagi ei laadita üles enne, kui
          võtte alles jätad. Rakendus loeb ainult neid faile ja fotosid, mille valid või sellega
          jagad.

          Sinu kogu ja kuulatud võtted hoitakse telefonis ühenduseta kasutamiseks ning pealkirjad on
          näha telefoni otsingus ja vidinates. Väljalogimine kustutab need, kuid saatmata võtted ja
          muudatused jäävad järgmist sisselogimist ootama.`
      },
      retention: {
        title: 'Kui kaua me seda hoiame',
        body: `Kustutatud albumeid, lugusid ja võtteid saab taastada {{retentionDays}} päeva
          jooksul, seejärel kustutatakse need jäädavalt. Oma võtted saad jäädavalt kustutada ka
          varem. Sisselogimislink kehtib {{signInCodeMinutes}} minutit. Muu säilib, kuni kustutad
          selle või oma konto. Varukoopiad ja logid võivad sisaldada kustutatud andmeid, kuni need
          asendatakse.`
      },
      choices: {
        title: 'Sinu valikud',
        body: `Rakenduses saad muuta oma nime ja fotot, eksportida iga enda üles laaditud võtte
          originaali, teavitused välja lülitada ja konto kustutada. Oma andmete koopia saamiseks või
          nende kasutamise vaidlustamiseks kirjuta meile. Võid esitada kaebuse ka
          andmekaitseasutusele.`
      }
    }
  },
  terms: {
    title: 'Tingimused',
    summary: 'Takesheeti sisse logides nõustud nende tingimustega.',
    sections: {
      ownership: {
        title: 'Sinu muusika jääb sinule',
        body: `Kõik õigused üles laaditule jäävad sulle. Lubad meil seda talletada, teisendada,
          selle helilainet ja rütmi analüüsida ning seda albumi liikmetele edastada, ja ei midagi
          muud.

          Iga albumi liige saab kuulata, kommenteerida, heli eksportida, teisi kutsuda ning lugusid
          ja võtteid ümber nimetada või kustutada. Jaga albumeid nendega, keda usaldad.`
      },
      conduct: {
        title: 'Mis pole lubatud',
        body: `Laadi üles ainult seda, mida sul on õigus jagada, ja salvesta inimesi ainult nende
          nõusolekul. Me ei salli ebaseaduslikku, vaenulikku ega solvavat sisu, ahistamist ega
          katseid pääseda võõrastesse albumitesse või teenust häirida.

          Saad albumist teatada või sealt lahkuda ning albumi looja saab liikme eemaldada. Võime
          tingimusi rikkuva konto koos selle võtetega kustutada.`
      },
      plans: {
        title: 'Paketid',
        body: `Tasuta pakett mahutab {{freeMinutes}} minutit sinu enda üles laaditud heli. Pro või
          õpetaja antud koht mahutab {{paidHours}} tundi. Liikmete lisamine on alati tasuta.

          Kui pakett lõpeb ja oled üle piirmäära, peatuvad üleslaadimine ja esitus, kuni vabastad
          ruumi või võtad suurema paketi. Midagi ei kustutata ja oma võtteid saad ikka eksportida.`
      },
      payment: {
        title: 'Maksmine',
        body: `Pro ja kohad on tellimused, mida müüb App Store või Google Play enne ostu näidatud
          hinna ja perioodiga. Need uuenevad automaatselt, kuni need poes tühistad. Pood tegeleb ka
          tagasimaksetega.

          Koht kehtib, kuni õpetaja selle vabastab või tema tellimus seda enam ei kata.`
      },
      availability: {
        title: 'Kättesaadavus',
        body: `Me ei saa lubada, et teenus on alati kättesaadav ja vigadeta, seega ekspordi
          asendamatud salvestised. Võid oma konto igal ajal kustutada. Miski siin ei piira sinu
          seadusest tulenevaid tarbijaõigusi.`
      }
    }
  },
  deleteAccount: {
    title: 'Kustuta konto',
    summary: 'Takesheeti konto kustutamist ei saa tagasi võtta. Ekspordi enne vajalikud võtted.',
    sections: {
      inApp: {
        title: 'Rakenduses',
        body: 'Ava „Seaded“, vali „Kustuta konto“ ja kinnita. See jõustub kohe.'
      },
      withoutApp: {
        title: 'Ilma rakenduseta',
        body: `Kirjuta oma konto e-posti aadressilt allolevale aadressile ja palu meil konto
          kustutada.`
      },
      erasedData: {
        title: 'Mis kustutatakse',
        body: `Kõik sinu üles laaditud võtted kõigis albumites koos nende kommentaaridega. Sinu
          e-posti aadress, nimi, foto, seaded, seansid, teavituste tunnused, kuulamisajalugu,
          ostukirjed ja kohad. Albumid, mille ainus liige oled; kui albumis on endise liikme
          võtteid, kustutatakse see {{retentionDays}} päeva pärast.`
      },
      remainingData: {
        title: 'Mis jääb alles',
        body: `Jagatud albumid ja nende lood jäävad teistele liikmetele. Sinu kommentaarid nende
          võtetel jäävad alles ilma sinu nimeta. Liikme eksporditud heli me tagasi võtta ei saa ning
          varukoopiad ja logid võivad sisaldada kustutatud andmeid, kuni need asendatakse.

          Konto kustutamine ei tühista tellimust. Tühista see App Store’is või Google Plays.`
      }
    }
  }
}
