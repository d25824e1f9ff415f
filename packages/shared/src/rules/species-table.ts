/** A species' stable key, then its names in English, Swedish, Bokmål, Danish and Finnish. */
export type SpeciesRow = readonly [string, string, string, string, string, string];

/**
 * Keys are stored in reports and camera tags, so they never change. Being listed is no permission to
 * shoot: seasons and protection differ by country and year.
 */
export const SPECIES_TABLE = {
  hoofed: [
    ["moose", "moose", "älg", "elg", "elg", "hirvi"],
    ["red_deer", "red deer", "kronhjort", "hjort", "krondyr", "saksanhirvi"],
    ["fallow_deer", "fallow deer", "dovhjort", "dåhjort", "dådyr", "kuusipeura"],
    ["roe_deer", "roe deer", "rådjur", "rådyr", "rådyr", "metsäkauris"],
    ["sika_deer", "sika deer", "sikahjort", "sikahjort", "sika", "japaninpeura"],
    [
      "white_tailed_deer",
      "white-tailed deer",
      "vitsvanshjort",
      "hvithalehjort",
      "virginiahjort",
      "valkohäntäpeura",
    ],
    ["wild_reindeer", "wild reindeer", "vildren", "villrein", "vildren", "metsäpeura"],
    ["mouflon", "mouflon", "mufflon", "muflon", "muflon", "mufloni"],
    ["wild_boar", "wild boar", "vildsvin", "villsvin", "vildsvin", "villisika"],
  ],
  predators: [
    ["brown_bear", "brown bear", "björn", "bjørn", "brun bjørn", "karhu"],
    ["lynx", "lynx", "lodjur", "gaupe", "los", "ilves"],
    ["wolf", "wolf", "varg", "ulv", "ulv", "susi"],
    ["wolverine", "wolverine", "järv", "jerv", "jærv", "ahma"],
    ["red_fox", "red fox", "rödräv", "rødrev", "ræv", "kettu"],
    ["badger", "badger", "grävling", "grevling", "grævling", "mäyrä"],
    ["pine_marten", "pine marten", "mård", "mår", "skovmår", "näätä"],
    ["raccoon_dog", "raccoon dog", "mårdhund", "mårhund", "mårhund", "supikoira"],
    ["american_mink", "American mink", "mink", "mink", "mink", "minkki"],
  ],
  smallGame: [
    ["mountain_hare", "mountain hare", "skogshare", "hare", "snehare", "metsäjänis"],
    ["brown_hare", "brown hare", "fälthare", "sørhare", "hare", "rusakko"],
    ["rabbit", "rabbit", "vildkanin", "kanin", "kanin", "villikani"],
    ["european_beaver", "European beaver", "bäver", "bever", "bæver", "euroopanmajava"],
  ],
  birds: [
    ["capercaillie", "capercaillie", "tjäder", "storfugl", "tjur", "metso"],
    ["black_grouse", "black grouse", "orre", "orrfugl", "urfugl", "teeri"],
    ["hazel_grouse", "hazel grouse", "järpe", "jerpe", "hjerpe", "pyy"],
    ["willow_grouse", "willow grouse", "dalripa", "lirype", "dalrype", "riekko"],
    ["ptarmigan", "ptarmigan", "fjällripa", "fjellrype", "fjeldrype", "kiiruna"],
    ["pheasant", "pheasant", "fasan", "fasan", "fasan", "fasaani"],
    ["partridge", "partridge", "rapphöna", "rapphøne", "agerhøne", "peltopyy"],
    ["woodcock", "woodcock", "morkulla", "rugde", "skovsneppe", "lehtokurppa"],
    ["wood_pigeon", "wood pigeon", "ringduva", "ringdue", "ringdue", "sepelkyyhky"],
    ["mallard", "mallard", "gräsand", "stokkand", "gråand", "heinäsorsa"],
    ["teal", "teal", "kricka", "krikkand", "krikand", "tavi"],
    ["wigeon", "wigeon", "bläsand", "brunnakke", "pibeand", "haapana"],
    ["goldeneye", "goldeneye", "knipa", "kvinand", "hvinand", "telkkä"],
    ["greylag_goose", "greylag goose", "grågås", "grågås", "grågås", "merihanhi"],
    ["canada_goose", "Canada goose", "kanadagås", "kanadagås", "canadagås", "kanadanhanhi"],
  ],
  unknown: [
    ["unknown", "unknown species", "okänd art", "ukjent art", "ukendt art", "tuntematon laji"],
  ],
} satisfies Record<string, SpeciesRow[]>;
