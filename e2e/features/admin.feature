Feature: Administration

  Scenario: From a new building to an owner with voting power
    Given an operator has created a building
    When the manager imports a register in which 김민수 owns 100 m² and half of 45.2 m²
    And 김민수 signs up with the join code
    And the manager links both of that owner's records and approves the request
    Then 김민수 is an owner with a voting power of 122.6 m²
    And a vote that opens gives them the same voting power

  Scenario: Removal ends access at once
    Given a member has a notice on their open phone
    When the manager removes them
    Then their phone leaves the building
    And their phone no longer stores the notice
    And the server refuses their requests
